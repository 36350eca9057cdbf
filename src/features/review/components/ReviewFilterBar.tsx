import { REVIEW_CAUSES, type ReviewPage } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/PillButton';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { OptionChip } from '../../../components/OptionChip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormatter } from '../../../i18n/useFormatter';
import { omitEmptyList } from '../../../services/orders/orderFilter';
import { useProfile } from '../../../store/sessionHooks';
import type { ReviewListFilter } from '../hooks/useReviewQueries';
import { CourierFilterChip } from './CourierFilterChip';
import { useCauseBadge } from './ReviewBadges';

const KIND_OPTIONS = ['all', 'delivery', 'incident'] as const;
const STATE_OPTIONS = [
  { value: 'pending', icon: 'hourglass-outline' },
  { value: 'decided', icon: 'checkmark-done-outline' },
] as const;

interface ReviewFilterBarProps {
  filter: ReviewListFilter;
  counts: ReviewPage['counts'] | undefined;
  onChange: (changes: Partial<ReviewListFilter>) => void;
  isGrouped: boolean;
  onGroupedChange: (isGrouped: boolean) => void;
}

export function ReviewFilterBar({
  filter,
  counts,
  onChange,
  isGrouped,
  onGroupedChange,
}: ReviewFilterBarProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatNumber } = useFormatter();
  const { zones } = useProfile();
  const getBadge = useCauseBadge();
  const [isStateSheetOpen, setIsStateSheetOpen] = useState(false);
  const countByKind = counts && { ...counts, all: counts.delivery + counts.incident };
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('kind.label')}
        options={KIND_OPTIONS.map((value) => ({
          value,
          label: [t(`kind.${value}`), countByKind && formatNumber(countByKind[value])]
            .filter(Boolean)
            .join(' '),
        }))}
        value={filter.kind ?? 'all'}
        onChange={(value) => onChange({ kind: value === 'all' ? undefined : value })}
      />
      <ChipRow>
        {filter.outOfZone && (
          <PillButton
            selected
            role="checkbox"
            icon="close"
            label={t('common:reviewReason.outside_zone_polygon')}
            onPress={() => onChange({ outOfZone: undefined })}
          />
        )}
        {filter.contractor && (
          <PillButton
            selected
            role="checkbox"
            icon="close"
            label={filter.contractor.join(', ')}
            onPress={() => onChange({ contractor: undefined })}
          />
        )}
        {filter.state === 'pending' && (
          <PillButton
            role="checkbox"
            icon="layers-outline"
            label={t('group.toggle')}
            selected={isGrouped}
            onPress={() => onGroupedChange(!isGrouped)}
          />
        )}
        <PillButton
          dropdown
          label={t(`state.${filter.state}`)}
          accessibilityLabel={`${t('state.label')}: ${t(`state.${filter.state}`)}`}
          selected={filter.state === 'decided'}
          onPress={() => setIsStateSheetOpen(true)}
        />
        <OptionChip
          title={t('filter.reason')}
          options={REVIEW_CAUSES.map((value) => ({ value, label: getBadge(value).label }))}
          selectedValues={filter.reason ?? []}
          onApply={(values) => onChange({ reason: omitEmptyList(values) })}
        />
        <CourierFilterChip
          selectedIds={filter.courier ?? []}
          onApply={(values) => onChange({ courier: omitEmptyList(values) })}
        />
        {zones.length > 1 && (
          <OptionChip
            title={t('filter.zone')}
            options={zones.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValues={filter.zone ?? []}
            onApply={(values) => onChange({ zone: omitEmptyList(values) })}
          />
        )}
      </ChipRow>
      <ChoiceSheet
        visible={isStateSheetOpen}
        title={t('state.label')}
        options={STATE_OPTIONS.map((option) => ({ ...option, label: t(`state.${option.value}`) }))}
        value={filter.state}
        onSelect={(state) => onChange({ state })}
        onClose={() => setIsStateSheetOpen(false)}
      />
    </>
  );
}
