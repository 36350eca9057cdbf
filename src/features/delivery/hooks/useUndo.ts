import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UNDO_PERIOD_MS, type RunEntry } from '../../../services/capture/scanRun';
import { useCapture } from '../../../store/captureHooks';
import { displayToast } from '../../../store/toast';

interface UndoControls {
  /** Null while the scan waits for GPS, which has no time limit. */
  remainingSeconds: number | null;
  undoScan: () => void;
}

/** Returns null once the scan can no longer be undone. */
export function useUndo({ scan, state, holdUntilMs = 0 }: RunEntry): UndoControls | null {
  const { t } = useTranslation('delivery');
  const capture = useCapture();
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingMs = Math.min(holdUntilMs - nowMs, UNDO_PERIOD_MS);
  const undo = useMutation({
    mutationFn: () => capture.undoScan(scan.deliveryId),
    onSuccess(isUndone) {
      if (!isUndone)
        displayToast({ tone: 'warning', title: t('run.tooLate'), message: t('run.tooLateAdvice') });
    },
    onError: () => displayToast({ tone: 'danger', title: t('mistake.failed') }),
  });

  useEffect(() => {
    if (holdUntilMs <= nowMs) return;
    const timer = setTimeout(() => setNowMs(Date.now()), (holdUntilMs - Date.now()) % 1000 || 1000);
    return () => clearTimeout(timer);
  }, [holdUntilMs, nowMs]);

  if (state !== 'waiting' && remainingMs <= 0) return null;
  return {
    remainingSeconds: state === 'waiting' ? null : Math.ceil(remainingMs / 1000),
    undoScan: undo.mutate,
  };
}
