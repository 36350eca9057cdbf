import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Icon } from '../../../components/Icon';
import type { IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/theme';
import type { ForegroundColor } from '../../../theme/theme';

interface RowLabelProps {
  icon: IconName;
  label: string;
  description?: string;
}

function RowLayout({
  icon,
  label,
  description,
  value,
  accessory,
}: RowLabelProps & { value?: ReactNode; accessory?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color="accent" />
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <Typography variant="button" weight="semibold" style={styles.label}>
            {label}
          </Typography>
          {value}
        </View>
        {description !== undefined && (
          <Typography variant="footnote" color="secondary">
            {description}
          </Typography>
        )}
      </View>
      {accessory}
    </View>
  );
}

interface SettingsRowProps extends RowLabelProps {
  value?: string;
  valueColor?: ForegroundColor;
  onPress?: () => void;
}

export function SettingsRow({
  value,
  valueColor = 'secondary',
  onPress,
  ...labelProps
}: SettingsRowProps): ReactElement {
  const row = (
    <RowLayout
      {...labelProps}
      value={
        value !== undefined && (
          <Typography variant="small" weight="medium" color={valueColor}>
            {value}
          </Typography>
        )
      }
      accessory={onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
    />
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : <View accessible>{row}</View>;
}

export function SwitchRow({
  value,
  onValueChange,
  ...labelProps
}: RowLabelProps & { value: boolean; onValueChange: (value: boolean) => void }): ReactElement {
  const styles = useStyles();
  // The whole row is the switch, so its touch target is large and a screen reader stops once.
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      aria-checked={value}
      accessibilityHint={labelProps.description}
      onPress={() => onValueChange(!value)}
    >
      <RowLayout
        {...labelProps}
        accessory={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing, toggle }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryAction,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  // The value moves under the label when both do not fit on one line.
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  label: { flexShrink: 1 },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: toggle.trackOff },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: toggle.thumb },
}));
