import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={22}
      color={isChecked ? 'accent' : 'secondary'}
    />
  );
}

interface CheckboxFieldProps {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxField({
  label,
  hint,
  isChecked,
  onChange,
}: CheckboxFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={() => onChange(!isChecked)}
      style={styles.field}
    >
      <CheckboxIcon isChecked={isChecked} />
      <View style={styles.text}>
        <Typography weight="medium">{label}</Typography>
        {hint !== undefined && (
          <Typography variant="footnote" color="secondary">
            {hint}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  field: { flexDirection: 'row', gap: spacing.xs, minHeight: sizes.touchTarget },
  text: { flex: 1 },
}));
