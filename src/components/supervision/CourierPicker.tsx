import type { TeamMember } from '@constancia/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, View } from 'react-native';
import type { LiveResult } from '../../hooks/useLiveQuery';
import { useStableRows } from '../../hooks/useStableRows';
import { filterCouriersByName } from '../../services/supervision/teamMembers';
import { useTouchObserver } from '../../store/ActivityContext';
import { createThemedStyles } from '../../theme/theme';
import { CardList } from '../CardList';
import { EmptyState } from '../EmptyState';
import { SearchBox } from '../SearchBox';
import { StackScreenLayout } from '../StackScreenLayout';
import { CourierOption, type OptionRole } from './CourierOption';
import { QueryFallback } from './QueryFallback';

interface CourierPickerProps {
  title: string;
  /** Listed in their first order, which later updates do not change. */
  couriers: LiveResult<TeamMember[]>;
  optionRole: OptionRole;
  selectedIds: readonly string[];
  /** When given, each option shows its load as a share of this count, instead of its zones. */
  maxOpenCount?: number;
  /** Returns an emphasized text that replaces an option's details. */
  getNote?: (courier: TeamMember) => string | undefined;
  emptyText?: { title: string; message: string };
  footer?: ReactNode;
  onSelect: (courier: TeamMember) => void;
  onClose: () => void;
}

/** A searchable, virtualized list that covers the screen while it is mounted. */
export function CourierPicker({
  title,
  couriers,
  optionRole,
  selectedIds,
  maxOpenCount,
  getNote,
  emptyText,
  footer,
  onSelect,
  onClose,
}: CourierPickerProps): ReactElement {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const observeTouch = useTouchObserver();
  const listRef = useRef<FlashListRef<TeamMember>>(null);
  const [search, setSearch] = useState('');
  const matches = couriers.data && filterCouriersByName(couriers.data, search);
  const { rows } = useStableRows(matches, ({ id }) => id, search);

  function renderEmptyState(): ReactElement {
    if (!couriers.data) return <QueryFallback result={couriers} errorTitle={t('loadFailed')} />;
    return couriers.data.length === 0 ? (
      <EmptyState
        icon="people-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        {...emptyText}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('noMatch.title')}
        message={t('picker.noMatch', { search: search.trim() })}
      />
    );
  }

  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        onStartShouldSetResponderCapture={observeTouch}
        style={styles.screen}
      >
        <StackScreenLayout title={title} scrollable={false} footer={footer} onBack={onClose}>
          <SearchBox
            placeholder={t('picker.searchPlaceholder')}
            value={search}
            onChangeText={(text) => {
              setSearch(text);
              listRef.current?.scrollToOffset({ offset: 0, animated: false });
            }}
            style={styles.search}
          />
          <CardList
            ref={listRef}
            data={rows.flatMap(({ item, isRemoved }) => (isRemoved ? [] : item))}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <CourierOption
                courier={item}
                role={optionRole}
                isSelected={selectedIds.includes(item.id)}
                maxOpenCount={maxOpenCount}
                note={getNote?.(item)}
                onPress={() => {
                  Keyboard.dismiss();
                  onSelect(item);
                }}
              />
            )}
            ListEmptyComponent={renderEmptyState()}
          />
        </StackScreenLayout>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  screen: { flex: 1 },
  search: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
}));
