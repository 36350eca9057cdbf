import type { Priority } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { SectionLabel } from '../../../components/SectionLabel';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { ActionPair } from '../../../components/supervision/ActionPair';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { Typography } from '../../../components/Typography';
import { useSupervisorWrite } from '../../../hooks/useSupervisorWrite';
import { useFormatter } from '../../../i18n/useFormatter';
import type { OrderMove } from '../../../services/supervision/orderMoves';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import type { StackScreenProps } from '../../../types/navigation';
import { MoveRecipientPicker } from '../components/MoveRecipientPicker';
import { PrioritySheet } from '../components/PrioritySheet';
import { StopOption } from '../components/StopOption';
import { StopShortcuts } from '../components/StopShortcuts';
import { useRouteStops } from '../hooks/useOrderQueries';

/** Selects among a courier's open orders, to move them or change their priority at once. */
export function MoveOrdersScreen({
  navigation,
  route,
}: StackScreenProps<'MoveOrders'>): ReactElement {
  const { courierId, name } = route.params;
  const { t } = useTranslation(['team', 'common']);
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const { supervision } = useUserSession();
  const submitWrite = useSupervisorWrite();
  const result = useRouteStops(courierId);
  const stops = result.data ?? [];
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [openPicker, setOpenPicker] = useState<'recipients' | 'priority' | null>(null);
  const selectedStops = stops.filter(({ id }) => selectedIds.has(id));
  const count = selectedStops.length;
  const countValues = { count, total: formatNumber(count) };

  function toggleStop(stopId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(stopId)) nextIds.add(stopId);
    setSelectedIds(nextIds);
  }

  async function submitAndLeave(write: Parameters<typeof submitWrite>[0]): Promise<void> {
    setOpenPicker(null);
    if ((await submitWrite(write)) && navigation.isFocused()) navigation.goBack();
  }

  const moveOrders = (moves: OrderMove[]): void =>
    void submitAndLeave({
      enqueue: () => supervision.moveOrders(courierId, moves),
      sentTitle: t('move.done', countValues),
      subject: moves
        .map((move) => `${move.courier.name}: ${formatNumber(move.stops.length)}`)
        .join(' · '),
      isSensitive: true,
    });

  const changePriorities = (priority: Priority): void =>
    void submitAndLeave({
      enqueue: () =>
        supervision.changePriorities(
          selectedStops.map(({ id }) => id),
          priority,
        ),
      sentTitle: t('priority.done'),
      subject: `${t('orderCount', countValues)} · ${t(`common:priority.${priority}`)}`,
      isSensitive: false,
    });

  return (
    <StackScreenLayout
      title={t('move.title')}
      scrollable={false}
      footer={
        stops.length > 0 && (
          <ActionPair
            secondary={{
              label: t('priority.action'),
              disabled: count === 0,
              onPress: () => setOpenPicker('priority'),
            }}
            primary={{
              label: t('move.next', countValues),
              disabled: count === 0,
              onPress: () => setOpenPicker('recipients'),
            }}
          />
        )
      }
    >
      <CardList
        testID="stop-list"
        data={stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <StopOption
            stop={item}
            isSelected={selectedIds.has(item.id)}
            onPress={() => toggleStop(item.id)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ConnectionStatus result={result} />
            {stops.length > 0 && (
              <>
                <Typography variant="small" color="secondary">
                  {t('move.prompt', { name })}
                </Typography>
                <StopShortcuts
                  stops={stops}
                  selectedStops={selectedStops}
                  onSelect={(subset) => setSelectedIds(new Set(subset.map(({ id }) => id)))}
                />
                <SectionLabel
                  label={t('move.selected', {
                    part: formatNumber(count),
                    total: formatNumber(stops.length),
                  })}
                  action={
                    count > 0
                      ? {
                          label: t('common:actions.clear'),
                          onPress: () => setSelectedIds(new Set()),
                        }
                      : undefined
                  }
                />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          result.data ? (
            <EmptyState icon="checkmark-done-outline" title={t('move.empty', { name })} />
          ) : (
            <QueryFallback result={result} errorTitle={t('orders.loadFailed')} />
          )
        }
      />
      <PrioritySheet
        visible={openPicker === 'priority'}
        value={null}
        onSelect={changePriorities}
        onClose={() => setOpenPicker(null)}
      />
      {openPicker === 'recipients' && (
        <MoveRecipientPicker
          stops={selectedStops}
          onConfirm={moveOrders}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: 10, paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
