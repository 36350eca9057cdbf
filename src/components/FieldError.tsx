import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import { Icon } from './Icon';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Typography variant="label" color="danger" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
}));
