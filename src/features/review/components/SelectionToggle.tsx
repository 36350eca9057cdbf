import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useProfile } from '../../../store/sessionHooks';
import type { ReviewSelection } from '../hooks/useReviewSelection';

interface SelectionToggleProps {
  selection: ReviewSelection;
  pendingCount: number;
  variant: 'round' | 'square';
}

/** The header button that starts a selection, and then cancels it. */
export function SelectionToggle({
  selection: { selectedIds, replaceSelection, endSelection },
  pendingCount,
  variant,
}: SelectionToggleProps): ReactElement | null {
  const { t } = useTranslation('review');
  const { readOnly } = useProfile();
  if (!selectedIds && (readOnly || pendingCount < 2)) return null;
  return (
    <IconButton
      variant={variant}
      icon={selectedIds ? 'close' : 'checkbox-outline'}
      selected={selectedIds !== null}
      accessibilityLabel={t(selectedIds ? 'selection.cancel' : 'selection.start')}
      onPress={selectedIds ? endSelection : () => replaceSelection([])}
    />
  );
}
