import { canAcceptVisit } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionPair } from '../../../components/supervision/ActionPair';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ReviewCandidate } from '../../../services/supervision/reviewCandidates';
import type { DecisionInput } from '../../../services/supervision/supervisorCommands';
import { useProfile } from '../../../store/sessionHooks';

interface DecisionButtonsProps {
  visits: Pick<ReviewCandidate, 'kind' | 'reviewReasons'>[];
  /** Names the card for a screen reader. */
  subject?: string;
  compact?: boolean;
  onDecide: (decision: DecisionInput['decision']) => void;
}

/** Reject and Accept, with the number of `visits` when there are several. */
export function DecisionButtons({
  visits,
  subject,
  compact,
  onDecide,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatNumber } = useFormatter();
  const profile = useProfile();
  const isEmpty = visits.length === 0;
  const needsAnalyst = !isEmpty && !visits.some((visit) => canAcceptVisit(profile, visit));
  const countSuffix = visits.length > 1 ? ` ${formatNumber(visits.length)}` : '';
  const buildLabels = (label: string): { label: string; accessibilityLabel?: string } => ({
    label,
    accessibilityLabel: subject && `${label}: ${subject}`,
  });
  return (
    <ActionPair
      compact={compact}
      secondary={{
        ...buildLabels(t('common:actions.reject') + countSuffix),
        variant: 'danger',
        disabled: isEmpty,
        onPress: () => onDecide('rejected'),
      }}
      primary={{
        ...buildLabels(
          needsAnalyst ? t('card.analystOnly') : t('common:actions.accept') + countSuffix,
        ),
        variant: needsAnalyst ? 'outlined' : 'primary',
        disabled: isEmpty || needsAnalyst,
        // In a footer, accepting can return to a list that has another Accept at this position.
        consumesDoubleTap: !compact,
        onPress: () => onDecide('accepted'),
      }}
    />
  );
}
