import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { Button } from '../Button';

type ButtonProps = ComponentProps<typeof Button>;

/** A secondary and a primary button of equal width. */
export function ActionPair({
  secondary,
  primary,
  compact,
}: {
  secondary: ButtonProps;
  primary: ButtonProps;
  compact?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Button variant="outlined" compact={compact} {...secondary} style={styles.button} />
      <Button compact={compact} {...primary} style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1 },
}));
