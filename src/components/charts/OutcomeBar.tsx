import type { Progress } from '@constancia/domain';
import type { ReactElement } from 'react';
import { STATUS_TONES } from '../../theme/theme';
import { ProgressBar } from '../ProgressBar';

const SEGMENTS = [
  { name: 'delivered', tone: STATUS_TONES.delivered },
  { name: 'proofInReview', tone: 'info' },
  { name: 'proofRejected', tone: 'warning' },
  { name: 'rescheduled', tone: STATUS_TONES.rescheduled },
  { name: 'rejected', tone: STATUS_TONES.rejected },
] as const;

export function OutcomeBar({
  progress,
  accessibilityLabel,
}: {
  progress: Pick<Progress, 'total'> & Partial<Progress>;
  accessibilityLabel: string;
}): ReactElement {
  return (
    <ProgressBar
      accessibilityLabel={accessibilityLabel}
      total={progress.total}
      segments={SEGMENTS.map(({ name, tone }) => ({ value: progress[name] ?? 0, tone }))}
    />
  );
}
