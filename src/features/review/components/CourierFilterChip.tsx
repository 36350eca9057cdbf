import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/PillButton';
import { FilterSheetActions } from '../../../components/FilterSheetActions';
import { CourierPicker } from '../../../components/supervision/CourierPicker';
import { useTeam } from '../../../hooks/useTeam';

interface CourierFilterChipProps {
  selectedIds: string[];
  onApply: (courierIds: string[]) => void;
}

export function CourierFilterChip({ selectedIds, onApply }: CourierFilterChipProps): ReactElement {
  const { t } = useTranslation('review');
  const team = useTeam();
  // Null while the picker is closed.
  const [draftIds, setDraftIds] = useState<string[] | null>(null);
  const title = t('filter.courier');

  function applySelection(courierIds: string[]): void {
    setDraftIds(null);
    onApply(courierIds);
  }

  return (
    <>
      <PillButton
        dropdown
        label={selectedIds.length > 0 ? `${title} · ${selectedIds.length}` : title}
        selected={selectedIds.length > 0}
        onPress={() => setDraftIds(selectedIds)}
      />
      {draftIds && (
        <CourierPicker
          title={title}
          couriers={team}
          optionRole="checkbox"
          selectedIds={draftIds}
          footer={
            <FilterSheetActions
              onClear={() => applySelection([])}
              onApply={() => applySelection(draftIds)}
            />
          }
          onSelect={({ id }) =>
            setDraftIds(
              draftIds.includes(id) ? draftIds.filter((other) => other !== id) : [...draftIds, id],
            )
          }
          onClose={() => setDraftIds(null)}
        />
      )}
    </>
  );
}
