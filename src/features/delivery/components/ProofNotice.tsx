import { LOCATION_FIX_TIMEOUT_MS, MAX_CONFIRMATION_DELAY_MS } from '@constancia/domain';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { DraftScan } from '../../../services/capture/draft';
import {
  evaluateScan,
  findScanBlocker,
  isConfirmationLate,
  type ProofAssessment,
} from '../../../services/capture/proofRules';
import { useZones } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { useLocationProblem } from '../hooks/useLocationProblem';
import type { ConfirmationState } from '../hooks/useProofConfirmation';

const LATENESS_CHECK_INTERVAL_MS = 5000;

type NoticeContent = ComponentProps<typeof Notice>;

interface ProofNoticeProps {
  scans: DraftScan[];
  assessment: ProofAssessment;
  confirmationState: ConfirmationState;
  wasSubmitted: boolean;
}

/** The one thing to know before confirming. In the footer, it cannot move the signature pad. */
export function ProofNotice({
  scans,
  assessment,
  confirmationState,
  wasSubmitted,
}: ProofNoticeProps): ReactElement | null {
  const { t } = useTranslation(['delivery', 'common']);
  const { clock } = useUserSession();
  const zones = useZones();
  const locationProblem = useLocationProblem();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);
  const { approvalReasons, conflict, missingProof } = assessment;

  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), LATENESS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  function findObstacle(): NoticeContent | null {
    const blocker = findScanBlocker(scans);
    if (blocker && locationProblem) return { icon: 'location-outline', ...locationProblem };
    if (blocker === 'no_fix')
      return { icon: 'location-outline', title: t('proof.noFix'), message: t('proof.noFixAdvice') };
    if (blocker === 'locating') {
      const message = t('proof.locatingAdvice', { seconds: LOCATION_FIX_TIMEOUT_MS / 1000 });
      return { tone: 'info', icon: 'locate-outline', title: t('proof.locating'), message };
    }
    const failure = { tone: 'danger', icon: 'alert-circle-outline' } as const;
    if (wasSubmitted && missingProof.length > 0) {
      const message = missingProof.map((kind) => t(`common:proofKind.${kind}`)).join(' · ');
      return { ...failure, title: t('proof.missingProof'), message };
    }
    if (confirmationState === 'editing' || confirmationState === 'saving') return null;
    const message = t(
      confirmationState === 'write_failed' ? 'storageAdvice' : `proof.failure.${confirmationState}`,
    );
    return { ...failure, title: t('proof.notSaved'), message };
  }

  function findWarning(): NoticeContent | null {
    if (conflict)
      return {
        icon: 'swap-horizontal',
        title: t(`conflict.${conflict}`),
        message: t('proof.conflictAdvice'),
      };
    if (approvalReasons.length > 0) {
      const reason = approvalReasons.includes('code_unreadable') ? 'unreadable' : 'followsIncident';
      return {
        icon: 'hourglass-outline',
        title: t(`proof.${reason}`),
        message: t('proof.approvalAdvice'),
      };
    }
    const evaluations = scans.map((scan) => evaluateScan(scan, zones));
    const review = { icon: 'warning-outline', message: t('proof.reviewAdvice') } as const;
    if (scans.some((scan) => isConfirmationLate(scan, timeMs))) {
      return { ...review, title: t('proof.late', { minutes: MAX_CONFIRMATION_DELAY_MS / 60_000 }) };
    }
    if (evaluations.some(({ location }) => location?.outOfZone))
      return { ...review, title: t('proof.outOfZone') };
    if (evaluations.some(({ isLateFix }) => isLateFix))
      return { ...review, title: t('common:reviewReason.late_location_fix') };
    if (!evaluations.some(({ isWeakFix }) => isWeakFix)) return null;
    const isImprecise = evaluations.some(({ isImpreciseFix }) => isImpreciseFix);
    return {
      ...review,
      title: t('proof.weakFix'),
      ...(!isImprecise && { message: t('proof.weakFixAdvice') }),
    };
  }

  const content = findObstacle() ?? findWarning();
  useAnnouncement(content && `${content.title}. ${content.message}`);
  return content && <Notice testID="proof-notice" {...content} />;
}
