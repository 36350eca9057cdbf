import type { Progress } from '@constancia/domain';
import type { ReactElement } from 'react';
import { STATUS_TONES } from '../../theme/theme';
import { ProgressBar } from '../ProgressBar';

const OUTCOMES = ['delivered', 'rescheduled', 'rejected'] as const;

export function OutcomeBar({
  progress,
  accessibilityLabel,
}: {
  progress: Pick<Progress, 'total' | (typeof OUTCOMES)[number]>;
  accessibilityLabel: string;
}): ReactElement {
  return (
    <ProgressBar
      accessibilityLabel={accessibilityLabel}
      total={progress.total}
      segments={OUTCOMES.map((outcome) => ({
        value: progress[outcome],
        tone: STATUS_TONES[outcome],
      }))}
    />
  );
}
