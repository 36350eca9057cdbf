import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import { Button } from './Button';
import type { ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ToneName;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} />
      <Typography variant="heading" align="center" style={styles.title}>
        {title}
      </Typography>
      {message !== undefined && (
        <Typography variant="small" color="secondary" align="center">
          {message}
        </Typography>
      )}
      {action && <Button {...action} variant="outlined" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.xs },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
