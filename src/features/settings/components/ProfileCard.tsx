import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useProfile } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const { name, role, zones, dailyGoal } = useProfile();
  const zoneNames = zones.map((zone) => zone.name).join(', ');
  return (
    <Card style={styles.card}>
      <Avatar name={name} size={56} />
      <View style={styles.text}>
        <Typography variant="heading">{name}</Typography>
        <Typography variant="small" color="secondary" numberOfLines={3}>
          {[t(`common:role.${role}`), zoneNames].filter(Boolean).join(' · ')}
        </Typography>
        {role === 'courier' && dailyGoal > 0 && (
          <Badge tone="success" icon="flag-outline" label={t('dailyGoal', { goal: dailyGoal })} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
}));
