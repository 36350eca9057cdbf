import type { Order, TeamMember } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { useTeam } from '../../../hooks/useTeam';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import { listEligibleCouriers } from '../teamMembers';

function CandidateCard({
  courier: { name, openCount, overdueCount, progress },
  maxOpenCount,
  onPress,
}: {
  courier: TeamMember;
  maxOpenCount: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('team');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const openText = t('courier.open', { count: openCount, total: formatNumber(openCount) });
  const detailText = [
    t('courier.delivered', {
      part: formatNumber(progress.delivered),
      total: formatNumber(progress.total),
    }),
    overdueCount > 0 &&
      t('courier.overdue', { count: overdueCount, total: formatNumber(overdueCount) }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      accessibilityLabel={`${name}, ${openText}, ${detailText}`}
      onPress={onPress}
      style={styles.card}
    >
      <Avatar name={name} />
      <View style={styles.load}>
        <SplitRow>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="label" weight="bold" color="accent">
            {openText}
          </AppText>
        </SplitRow>
        <ProgressBar
          total={maxOpenCount}
          segments={[{ value: openCount, tone: 'info' }]}
          accessibilityLabel={openText}
        />
        <AppText variant="footnote" color="secondary">
          {detailText}
        </AppText>
      </View>
    </Card>
  );
}

interface ReassignSheetProps {
  visible: boolean;
  order: Order;
  onSelect: (courier: TeamMember) => void;
  onClose: () => void;
}

export function ReassignSheet({
  order,
  onSelect,
  ...sheetProps
}: ReassignSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const team = useTeam();
  const candidates = team.data && listEligibleCouriers(team.data, order);
  const maxOpenCount = candidates?.at(-1)?.openCount ?? 0;
  return (
    <Sheet {...sheetProps} title={t('reassign.title')}>
      {!candidates && <QueryFallback result={team} errorTitle={t('loadFailed')} />}
      {candidates?.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('reassign.noCandidatesTitle', { zone: order.zoneName })}
          message={t('reassign.noCandidatesMessage')}
        />
      )}
      {candidates?.map((courier) => (
        <CandidateCard
          key={courier.id}
          courier={courier}
          maxOpenCount={maxOpenCount}
          onPress={() => {
            sheetProps.onClose();
            onSelect(courier);
          }}
        />
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  load: { flex: 1, gap: spacing.xxs },
}));
