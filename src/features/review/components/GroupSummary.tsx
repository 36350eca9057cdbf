import type { ReviewGroup } from '@constancia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { PhotoThumbnail, PhotoTile } from '../../../components/evidence/PhotoTile';
import { IconText } from '../../../components/IconText';
import { computePinBounds } from '../../../components/supervision/VisitMap';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import { formatZoneNames } from '../../../services/supervision/teamMembers';
import { usePlatform } from '../../../store/PlatformContext';
import { useProfile } from '../../../store/sessionHooks';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { clusterPoints } from '../pointClusters';
import { useCauseBadge } from './ReviewBadges';

const MAP_HEIGHTS = { card: 128, detail: 188 };
const PHOTO_SIZE = 56;

function GroupMap({ group, height }: { group: ReviewGroup; height: number }): ReactElement {
  const { t } = useTranslation('review');
  const { MapView } = usePlatform();
  const { zones } = useProfile();
  const getBadge = useCauseBadge();
  const color = useTheme().tones[getBadge(group.cause).tone].text;
  return (
    <View style={{ height }}>
      <MapView
        accessibilityLabel={t('group.map')}
        bounds={computePinBounds(group.points)}
        zones={zones.filter(({ id }) => group.zoneIds.includes(id))}
        pins={clusterPoints(group.points).map((point, index) => ({
          ...point,
          id: String(index),
          color,
        }))}
      />
    </View>
  );
}

interface GroupSummaryProps {
  group: ReviewGroup;
  /** In a `card`, which is pressable as a whole, the photos are not. */
  variant: keyof typeof MAP_HEIGHTS;
  selectionIcon?: ReactNode;
}

/** A group's map, cause, count, courier, day and sample of photos. */
export function GroupSummary({ group, variant, selectionIcon }: GroupSummaryProps): ReactElement {
  const { t } = useTranslation('review');
  const { formatDay, formatNumber } = useFormatter();
  const styles = useStyles();
  const { zones } = useProfile();
  const getBadge = useCauseBadge();
  const { kind, photoPaths, points } = group;
  const count = group.visitIds.length;
  return (
    <>
      {points.length > 0 && <GroupMap group={group} height={MAP_HEIGHTS[variant]} />}
      <View style={styles.summary}>
        <View style={styles.row}>
          {selectionIcon}
          <View style={styles.badge}>
            <Badge {...getBadge(group.cause)} />
          </View>
          <Typography variant="footnote" color="secondary" style={styles.date}>
            {formatDay(group.date)}
          </Typography>
        </View>
        <View>
          <Typography variant="title">
            {t(`group.count.${kind}`, { count, total: formatNumber(count) })}
          </Typography>
          <Typography variant="small" color="secondary">
            {[group.courierName, formatZoneNames(group, zones)].filter(Boolean).join(' · ')}
          </Typography>
        </View>
        {photoPaths.length > 0 && (
          <View style={styles.photos}>
            {photoPaths.map((path, index) =>
              variant === 'card' ? (
                <PhotoThumbnail key={path} path={path} size={PHOTO_SIZE} />
              ) : (
                <PhotoTile key={path} paths={photoPaths} index={index} size={PHOTO_SIZE} />
              ),
            )}
          </View>
        )}
        {points.length > 0 && points.length < count && (
          <IconText icon="map-outline" text={t('group.sample', { count: points.length })} />
        )}
        {group.hasIntegritySignal && (
          <IconText icon="warning-outline" tone="danger" text={t('group.separate')} />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { gap: spacing.xs, padding: 14 },
  row: { flexDirection: 'row', gap: spacing.xs },
  badge: { flex: 1 },
  date: { maxWidth: '40%', paddingTop: 2 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
