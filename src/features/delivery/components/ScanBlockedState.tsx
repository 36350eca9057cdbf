import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonAction } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { createThemedStyles } from '../../../theme/theme';

interface ScanBlockedStateProps {
  icon: IconName;
  title: string;
  message: string;
  primaryAction?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Explains a missing permission or device. */
export function ScanBlockedState({
  primaryAction,
  secondaryAction,
  ...content
}: ScanBlockedStateProps): ReactElement {
  return (
    <View style={useStyles().container}>
      <EmptyState {...content} tone="warning" />
      {primaryAction && <Button {...primaryAction} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1, gap: spacing.xs },
}));
