import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PillButton } from '../../../components/PillButton';
import { CourierPicker } from '../../../components/supervision/CourierPicker';
import { useTeam } from '../../../hooks/useTeam';
import type { DashboardFilter } from '../hooks/useDashboardQueries';

interface CourierChipProps {
  courier: DashboardFilter['courier'];
  onChange: (courier: DashboardFilter['courier']) => void;
}

/** Mounted only while it is open, so that the Dashboard does not request the team on each event. */
function TeamPicker({ courier, onChange }: CourierChipProps): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <CourierPicker
      title={t('scope.courier')}
      couriers={useTeam()}
      optionRole="radio"
      selectedIds={courier ? [courier.id] : []}
      footer={
        courier && (
          <Button
            variant="outlined"
            label={t('scope.allCouriers')}
            onPress={() => onChange(undefined)}
          />
        )
      }
      onSelect={({ id, name }) => onChange({ id, name })}
      onClose={() => onChange(courier)}
    />
  );
}

export function CourierChip({ courier, onChange }: CourierChipProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = courier?.name ?? t('scope.allCouriers');
  return (
    <>
      <PillButton
        dropdown
        label={courier?.name ?? t('scope.courier')}
        accessibilityLabel={`${t('scope.courier')}: ${label}`}
        selected={courier !== undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TeamPicker
          courier={courier}
          onChange={(selected) => {
            setIsPickerOpen(false);
            onChange(selected);
          }}
        />
      )}
    </>
  );
}
