import { useNavigation } from '@react-navigation/native';
import { useCapture } from '../store/captureHooks';
import type { StackScreenProps } from '../types/navigation';

/** Returns the function that leaves a finished form: for the run that it interrupted, else Orders. */
export function useLeaveForm(): () => void {
  const navigation = useNavigation<StackScreenProps<'Proof' | 'Incident'>['navigation']>();
  const { run } = useCapture();
  return () => {
    if (!navigation.isFocused()) return;
    const isAboveScan = navigation.getState().routes.some(({ name }) => name === 'Scan');
    if (isAboveScan && run.getState().unattendedMethod) navigation.popTo('Scan', {});
    else navigation.popTo('CourierTabs', { screen: 'Orders' });
  };
}
