import { getVisitOutcome, getVisitResult, type Visit } from '@constancia/domain';
import { useTranslation } from 'react-i18next';
import type { ToneName } from '../../../theme/colors';
import { STATUS_TONES } from '../../../theme/theme';

const RESULT_TONES = {
  in_review: 'info',
  proof_rejected: 'danger',
  reopened: 'neutral',
  not_applied: 'neutral',
} as const;

/** Returns the outcome of a visit that counts, and otherwise the reason why it does not. */
export function useVisitStatus(visit: Visit): { label: string; tone: ToneName } {
  const { t } = useTranslation();
  const result = getVisitResult(visit);
  const outcome = getVisitOutcome(visit);
  return result === 'counted'
    ? { label: t(`status.${outcome}`), tone: STATUS_TONES[outcome] }
    : { label: t(`visitResult.${result}`), tone: RESULT_TONES[result] };
}
