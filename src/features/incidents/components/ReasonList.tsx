import { INCIDENT_REASONS, type IncidentReason } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/theme';

const REASON_ICONS: Record<IncidentReason, IconName> = {
  customer_absent: 'home-outline',
  wrong_address: 'trail-sign-outline',
  refused: 'hand-left-outline',
  address_not_found: 'map-outline',
  unsafe_area: 'warning-outline',
  other: 'chatbox-ellipses-outline',
};

interface ReasonListProps {
  value: IncidentReason | null;
  onChange: (reason: IncidentReason) => void;
}

export function ReasonList({ value, onChange }: ReasonListProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('reason')} style={styles.list}>
      {INCIDENT_REASONS.map((reason) => {
        const isSelected = reason === value;
        const label = t(`common:incidentReason.${reason}`);
        return (
          <Touchable
            key={reason}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(reason)}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <Icon
              name={REASON_ICONS[reason]}
              size={22}
              color={isSelected ? 'onAccent' : 'secondary'}
            />
            <Typography
              weight="semibold"
              color={isSelected ? 'onAccent' : 'text'}
              style={styles.label}
            >
              {label}
            </Typography>
            {isSelected && <Icon name="checkmark-circle" size={22} color="onAccent" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  list: { gap: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
}));
