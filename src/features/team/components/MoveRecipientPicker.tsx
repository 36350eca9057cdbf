import type { TeamMember } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CourierPicker } from '../../../components/supervision/CourierPicker';
import { Typography } from '../../../components/Typography';
import { useTeam } from '../../../hooks/useTeam';
import { useFormatter } from '../../../i18n/useFormatter';
import {
  getStopRange,
  splitStops,
  type OrderMove,
  type RouteStop,
} from '../../../services/supervision/orderMoves';
import { listEligibleCouriers } from '../../../services/supervision/teamMembers';

interface MoveRecipientPickerProps {
  stops: RouteStop[];
  onConfirm: (moves: OrderMove[]) => void;
  onClose: () => void;
}

/** Splits `stops` among the chosen couriers, in the order in which they were chosen. */
export function MoveRecipientPicker({
  stops,
  onConfirm,
  onClose,
}: MoveRecipientPickerProps): ReactElement {
  const { t } = useTranslation('team');
  const { formatNumber } = useFormatter();
  const team = useTeam();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const candidates = team.data && listEligibleCouriers(team.data, stops);
  const recipients = selectedIds.flatMap(
    (id) => candidates?.find((other) => other.id === id) ?? [],
  );
  const moves = splitStops(stops, recipients);

  function describeShare({ id }: TeamMember): string | undefined {
    const share = moves.find(({ courier }) => courier.id === id)?.stops;
    if (!share) return undefined;
    const range = getStopRange(share);
    const countText = t('move.receives', { total: formatNumber(share.length) });
    if (!range) return countText;
    return `${countText} · ${t(range.first === range.last ? 'move.stop' : 'move.stops', { ...range })}`;
  }

  return (
    <CourierPicker
      title={t('move.recipientsTitle')}
      couriers={{ ...team, data: candidates }}
      optionRole="checkbox"
      selectedIds={selectedIds}
      maxOpenCount={candidates?.at(-1)?.openCount}
      getNote={describeShare}
      emptyText={{ title: t('move.noCandidatesTitle'), message: t('move.noCandidatesMessage') }}
      footer={
        <>
          <Typography variant="footnote" color="secondary" align="center">
            {t('move.splitHint')}
          </Typography>
          <Button
            label={t('move.confirm', { count: stops.length, total: formatNumber(stops.length) })}
            disabled={moves.length === 0}
            onPress={() => onConfirm(moves)}
          />
        </>
      }
      onSelect={({ id }) =>
        setSelectedIds(
          selectedIds.includes(id)
            ? selectedIds.filter((other) => other !== id)
            : [...selectedIds, id],
        )
      }
      onClose={onClose}
    />
  );
}
