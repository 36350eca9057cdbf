import type { ReactElement } from 'react';
import { useFormatter } from '../i18n/useFormatter';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Adds a chevron, for a chip that opens a sheet. */
  dropdown?: boolean;
  count?: number;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  testID?: string;
}

export function PillButton({
  label,
  onPress,
  selected = false,
  icon,
  dropdown,
  count,
  role = 'button',
  accessibilityLabel,
  testID,
}: PillButtonProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const color = selected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? (count === undefined ? label : `${label} ${count}`)}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="label" color={color} style={styles.label}>
        {label}
      </Typography>
      {count !== undefined && (
        <Typography variant="footnote" color={selected ? 'accent' : 'secondary'}>
          {formatNumber(count)}
        </Typography>
      )}
      {dropdown && <Icon name="chevron-down" size={13} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget + spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
