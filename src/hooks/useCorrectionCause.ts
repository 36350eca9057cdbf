import { useTranslation } from 'react-i18next';
import type { ScannerCorrection } from '../services/capture/scanning/scannerCorrection';

/** Returns a function that says what a correction compensates for. Empty for no correction. */
export function useCorrectionCause(): (correction: ScannerCorrection) => string {
  const { t } = useTranslation('delivery');
  return ({ layout, isCapsLockOn }) =>
    [layout !== 'us' && t('correction.layout'), isCapsLockOn && t('correction.capsLock')]
      .filter(Boolean)
      .join(' ');
}
