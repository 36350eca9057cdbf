import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { CheckboxIcon } from '../../../components/supervision/CheckboxField';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import type { ToneName } from '../../../theme/colors';
import { useToneStyles } from '../../../theme/colorStyles';
import { createThemedStyles } from '../../../theme/theme';

/** Takes the place of a card's buttons. One line, so that it is never taller than they are. */
export function DecisionMarker({
  icon,
  tone,
  label,
}: {
  icon: IconName;
  tone: ToneName;
  label: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View testID="decision-marker" style={[styles.marker, useToneStyles()[tone].fill]}>
      <Icon name={icon} color={tone} />
      <Typography variant="label" weight="bold" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

/** A card's checkbox during a selection, or a check mark once the card is decided. */
export function SelectionIcon({
  isSelected,
  isRemoved,
}: {
  isSelected: boolean | undefined;
  isRemoved: boolean;
}): ReactElement | null {
  if (isSelected === undefined) return null;
  return isRemoved ? (
    <Icon name="checkmark-done" size={22} color="secondary" />
  ) : (
    <CheckboxIcon isChecked={isSelected} />
  );
}

interface DecisionCardProps {
  testID: string;
  children: ReactNode;
  /** Buttons or a `DecisionMarker`. */
  footer: ReactNode;
  /** Defined while several visits are being selected, when the card is a checkbox. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

/** The frame of a visit's or a group's card. Its footer keeps its height when its content changes. */
export function DecisionCard({
  testID,
  children,
  footer,
  isSelected,
  onPress,
}: DecisionCardProps): ReactElement {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Card testID={testID} padded={false} style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        onPress={onPress}
      >
        {children}
      </Touchable>
      {Boolean(footer) && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(Math.floor(nativeEvent.layout.height))}
          style={[styles.footer, { minHeight: footerHeight }]}
        >
          {footer}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: { marginBottom: 10 },
  selected: { borderColor: colors.accent },
  footer: { margin: 14, marginTop: -spacing.xxs },
  marker: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
}));
