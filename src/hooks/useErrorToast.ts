import { useCallback } from 'react';
import { displayToast } from '../store/toast';
import { useErrorText } from '../i18n/errorText';

/** Returns a rejection handler that tells the user that an action failed. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return useCallback(
    (error) => displayToast({ tone: 'danger', title: getErrorText(error) }),
    [getErrorText],
  );
}
