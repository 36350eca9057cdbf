import type { TeamMember } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { formatZoneNames } from '../../services/supervision/teamMembers';
import { useProfile } from '../../store/sessionHooks';
import { createThemedStyles } from '../../theme/theme';
import { Typography } from '../Typography';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { SplitRow } from './SplitRow';

const ICONS_BY_ROLE = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;
export type OptionRole = keyof typeof ICONS_BY_ROLE;

interface CourierOptionProps {
  courier: TeamMember;
  role: OptionRole;
  isSelected: boolean;
  maxOpenCount: number | undefined;
  note: string | undefined;
  onPress: () => void;
}

export function CourierOption({
  courier,
  role,
  isSelected,
  maxOpenCount,
  note,
  onPress,
}: CourierOptionProps): ReactElement {
  const { t } = useTranslation('team');
  const { formatNumber } = useFormatter();
  const styles = useOptionStyles();
  const { zones } = useProfile();
  const { name, openCount, overdueCount, progress } = courier;
  const hasLoad = maxOpenCount !== undefined;
  const openText = t('courier.open', { count: openCount, total: formatNumber(openCount) });
  const detailText = hasLoad
    ? [
        t('courier.delivered', {
          part: formatNumber(progress.delivered),
          total: formatNumber(progress.total),
        }),
        overdueCount > 0 &&
          t('courier.overdue', { count: overdueCount, total: formatNumber(overdueCount) }),
      ]
        .filter(Boolean)
        .join(' · ')
    : formatZoneNames(courier, zones);
  return (
    <Touchable
      role={role}
      aria-label={[name, hasLoad && openText, note ?? detailText].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Avatar name={name} />
      <View style={styles.text}>
        <SplitRow>
          <Typography variant="cardTitle">{name}</Typography>
          {hasLoad && (
            <Typography variant="label" weight="bold" color="accent">
              {openText}
            </Typography>
          )}
        </SplitRow>
        {hasLoad && (
          <ProgressBar
            total={maxOpenCount}
            segments={[{ value: openCount, tone: 'info' }]}
            accessibilityLabel={openText}
          />
        )}
        <Typography
          variant="footnote"
          color={note ? 'accent' : 'secondary'}
          weight={note ? 'bold' : undefined}
        >
          {note ?? detailText}
        </Typography>
      </View>
      <Icon
        name={ICONS_BY_ROLE[role][isSelected ? 'selected' : 'unselected']}
        size={22}
        color={isSelected ? 'accent' : 'secondary'}
      />
    </Touchable>
  );
}

export const useOptionStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  text: { flex: 1, gap: spacing.xxs },
}));
