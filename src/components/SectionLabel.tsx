import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import { Button } from './Button';
import type { ButtonAction } from './Button';

interface SectionLabelProps {
  label: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, action, style }: SectionLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Typography role="heading" variant="sectionLabel" color="secondary" style={styles.label}>
        {label}
      </Typography>
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const LABEL_ROW_HEIGHT = 20;

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: LABEL_ROW_HEIGHT },
  label: { flex: 1 },
  // The touch target overflows the row, so that the layout does not shift when it appears.
  action: { marginVertical: (LABEL_ROW_HEIGHT - sizes.touchTarget) / 2, maxWidth: '50%' },
}));
