import { getPresetRange, type DateRange, type DateRangePreset } from '@constancia/domain';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { DateRangeSheet } from '../../../components/DateRangeSheet';
import { EmptyState } from '../../../components/EmptyState';
import { PillButton } from '../../../components/PillButton';
import { SearchBox } from '../../../components/SearchBox';
import { SkeletonList } from '../../../components/Skeleton';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { useFormatter } from '../../../i18n/useFormatter';
import { getActiveSearch } from '../../../services/orders/orderFilter';
import { type HistoryListing } from '../../../services/visits/historyQueries';
import { createThemedStyles } from '../../../theme/theme';
import type { TabScreenProps } from '../../../types/navigation';
import { AllDatesNotice, CoverageNotice } from '../components/CoverageNotice';
import { DayHeader } from '../components/DayHeader';
import { ExportButton } from '../components/ExportButton';
import { VisitRow } from '../components/VisitRow';
import { useUnsentVisitIds } from '../hooks/useUnsentVisitIds';

type HistoryItem = HistoryListing['items'][number];

const DATE_RANGE_SHORTCUTS = ['today', 'yesterday', 'last7Days', 'last30Days'] as const;
// A bounded default, because a new phone downloads the whole period.
const DEFAULT_PERIOD = 'last30Days';
const INITIAL_ROW_LIMIT = 30;
// On a narrower screen, the period and the export button share a line only without their icons.
const MIN_WIDTH_WITH_ICONS = 360;

const getItemKey = (item: HistoryItem): string =>
  'entry' in item ? item.entry.visit.id : `day:${item.date}`;
const getItemType = (item: HistoryItem): string => ('entry' in item ? 'visit' : 'day');

export function HistoryScreen({ navigation }: TabScreenProps<'History'>): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { today, formatDateRange, formatNumber } = useFormatter();
  const styles = useStyles();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  const refreshProps = useSyncRefresh();
  const unsentVisitIds = useUnsentVisitIds();
  const [searchInput, setSearchInput] = useState('');
  const [period, setPeriod] = useState<DateRangePreset | DateRange | null>(DEFAULT_PERIOD);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(listRef);

  const isPreset = typeof period === 'string';
  const range = isPreset ? getPresetRange(period, today) : period;
  const rangeText = range ? formatDateRange(range) : t('allDates.label');
  const periodText = isPreset ? t(`common:dates.${period}`) : rangeText;
  const search = getActiveSearch(searchInput);
  const filter = { range, search };
  const {
    data: listing,
    isError,
    refetch,
  } = useVisitQuery(['history', filter, rowLimit], (history) =>
    history.readListing(filter, rowLimit),
  );
  const visitCount = listing?.visitCount ?? 0;

  // Doubling keeps the total reading linear, although each query starts from the top.
  const doubleRowLimit = (): void => setRowLimit(rowLimit * 2);
  const openVisit = (visitId: string): void => navigation.navigate('VisitDetail', { visitId });
  const renderItem = ({ item }: { item: HistoryItem }): ReactElement =>
    'entry' in item ? (
      <VisitRow
        entry={item.entry}
        isUnsent={unsentVisitIds.has(item.entry.visit.id)}
        hasDate={search !== ''}
        onPress={openVisit}
      />
    ) : (
      <DayHeader {...item} />
    );

  function renderPlaceholder(): ReactElement {
    if (isError) {
      const action = { label: t('common:actions.retry'), onPress: refetch };
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('loadFailed')}
          action={action}
        />
      );
    }
    if (!listing) return <SkeletonList />;
    return (
      <EmptyState
        icon={search ? 'search-outline' : 'time-outline'}
        title={t(search ? 'noMatchTitle' : 'emptyTitle')}
        message={t(search ? 'noMatchMessage' : 'emptyMessage')}
        action={
          search && range
            ? { label: t('allDates.action'), onPress: () => setPeriod(null) }
            : { label: t('changePeriod'), onPress: () => setIsPeriodSheetOpen(true) }
        }
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <SearchBox
        value={searchInput}
        placeholder={t('searchPlaceholder')}
        onChangeText={(text) => {
          setSearchInput(text);
          setRowLimit(INITIAL_ROW_LIMIT);
        }}
      />
      <View style={styles.controls}>
        <PillButton
          dropdown
          icon={hasIcons ? 'calendar-outline' : undefined}
          label={periodText}
          accessibilityLabel={`${t('period')}: ${periodText}`}
          selected={period !== DEFAULT_PERIOD}
          onPress={() => setIsPeriodSheetOpen(true)}
        />
        <ExportButton filter={filter} disabled={visitCount === 0} hasIcon={hasIcons} />
      </View>
      {range ? <CoverageNotice {...range} /> : <AllDatesNotice search={search} />}
    </View>
  );

  return (
    <TabScreenLayout
      title={t('common:tabs.history')}
      subtitle={
        listing
          ? t('visitCount', { count: visitCount, total: formatNumber(visitCount) })
          : periodText
      }
      scrollable={false}
    >
      <CardList
        {...refreshProps}
        ref={listRef}
        testID="history-list"
        ListHeaderComponent={header}
        data={listing?.items ?? []}
        ListFooterComponent={visitCount > 0 ? null : renderPlaceholder()}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        onEndReachedThreshold={2}
        onEndReached={rowLimit < visitCount ? doubleRowLimit : undefined}
      />
      <DateRangeSheet
        visible={isPeriodSheetOpen}
        title={t('period')}
        presets={DATE_RANGE_SHORTCUTS}
        value={range}
        allDatesLabel={t('allDates.label')}
        maximumDate={today}
        onApply={(chosenRange, preset) => {
          setPeriod(preset ?? chosenRange);
          setRowLimit(INITIAL_ROW_LIMIT);
        }}
        onClose={() => setIsPeriodSheetOpen(false)}
      />
    </TabScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: 10, paddingBottom: spacing.xs },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
