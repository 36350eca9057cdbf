import {
  computeBounds,
  getCoordinates,
  MAX_CUSTOMER_DISTANCE_M,
  METERS_PER_DEGREE_LATITUDE,
} from '@constancia/domain';
import type { Coordinates, MapBounds, ReviewItem } from '@constancia/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconText } from '../../../components/IconText';
import { usePlatform } from '../../../store/PlatformContext';
import { useProfile } from '../../../store/sessionHooks';
import { createThemedStyles, useTheme } from '../../../theme/theme';

const MIN_MARGIN_M = MAX_CUSTOMER_DISTANCE_M * 1.2;

/** The margin grows most with the north-south extent, because a pin is drawn above its point. */
function computePinBounds(points: Coordinates[], distanceM: number): MapBounds {
  const { south, north } = computeBounds(points, 0);
  const heightM = (north - south) * METERS_PER_DEGREE_LATITUDE;
  return computeBounds(points, Math.max(MIN_MARGIN_M, heightM, distanceM / 3));
}

interface VisitMapProps {
  item: ReviewItem;
  height: number;
  showLegend?: boolean;
}

/** The address, the captured point and the zone. Absent when neither point is known. */
export const VisitMap = memo(function VisitMap({
  item: { visit, order },
  height,
  showLegend = false,
}: VisitMapProps): ReactElement | null {
  const { t } = useTranslation('review');
  const { tones } = useTheme();
  const styles = useStyles();
  const { MapView } = usePlatform();
  const { zones } = useProfile();
  const address = getCoordinates(order.customer);
  const capturedPoint = getCoordinates(visit);
  const capturedTone = visit.kind === 'delivery' && visit.outOfZone ? 'danger' : 'violet';
  const color = tones[capturedTone].text;
  const pins = [
    address && { ...address, id: 'address', color: tones.info.text },
    capturedPoint && { ...capturedPoint, id: 'captured', color },
  ].filter((pin) => pin !== null);
  if (pins.length === 0) return null;

  return (
    <>
      <View style={{ height }}>
        <MapView
          accessibilityLabel={t('map.description', { address: order.customer.address })}
          bounds={computePinBounds(pins, visit.distanceM ?? 0)}
          zones={zones.filter(({ id }) => id === order.zoneId)}
          pins={pins}
          radius={address ? { center: address, radiusM: MAX_CUSTOMER_DISTANCE_M } : undefined}
          connector={
            address && capturedPoint ? { from: address, to: capturedPoint, color } : undefined
          }
        />
      </View>
      {showLegend && (
        <View style={styles.legend} aria-hidden>
          {address && <IconText icon="location" tone="info" text={t('map.address')} />}
          {capturedPoint && (
            <IconText icon="location" tone={capturedTone} text={t('map.capturedPoint')} />
          )}
        </View>
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
