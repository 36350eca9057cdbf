import { getScheduledDate } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { PillButton } from '../../../components/PillButton';
import { getStopRange, type RouteStop } from '../../../services/supervision/orderMoves';
import { useBusinessDate, useProfile } from '../../../store/sessionHooks';
import { StopRangeDialog } from './StopRangeDialog';

interface StopShortcutsProps {
  stops: RouteStop[];
  selectedStops: RouteStop[];
  onSelect: (stops: RouteStop[]) => void;
}

/** Chips that select all stops, those due by today, those of one zone, or a range. */
export function StopShortcuts({
  stops,
  selectedStops,
  onSelect,
}: StopShortcutsProps): ReactElement {
  const { t } = useTranslation('team');
  const today = useBusinessDate();
  const { zones } = useProfile();
  const [isRangeDialogOpen, setIsRangeDialogOpen] = useState(false);
  const fullRange = getStopRange(stops);
  const subsets = [
    { label: t('move.dueByToday'), stops: stops.filter((stop) => getScheduledDate(stop) <= today) },
    ...zones.map(({ id, name }) => ({
      label: name,
      stops: stops.filter(({ zoneId }) => zoneId === id),
    })),
  ].filter((subset) => subset.stops.length > 0 && subset.stops.length < stops.length);

  return (
    <ChipGroup>
      {[{ label: t('move.all'), stops }, ...subsets].map((subset, index) => {
        const isSelected =
          subset.stops.length === selectedStops.length &&
          subset.stops.every((stop, stopIndex) => stop.id === selectedStops[stopIndex]?.id);
        return (
          <PillButton
            key={index}
            role="checkbox"
            label={subset.label}
            count={subset.stops.length}
            selected={isSelected}
            onPress={() => onSelect(isSelected ? [] : subset.stops)}
          />
        );
      })}
      {fullRange && (
        <PillButton
          icon="code-outline"
          label={t('move.range.title')}
          onPress={() => setIsRangeDialogOpen(true)}
        />
      )}
      {fullRange && isRangeDialogOpen && (
        <StopRangeDialog
          stops={stops}
          fullRange={fullRange}
          onSelect={(rangeStops) => {
            setIsRangeDialogOpen(false);
            onSelect(rangeStops);
          }}
          onCancel={() => setIsRangeDialogOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
