import {
  computeBounds,
  computeDistanceM,
  getCoordinates,
  MAX_CUSTOMER_DISTANCE_M,
  METERS_PER_DEGREE_LATITUDE,
} from '@constancia/domain';
import type { Coordinates, MapBounds, Visit, VisitSnapshot } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../store/PlatformContext';
import { useProfile } from '../../store/sessionHooks';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { IconText } from '../IconText';

const MIN_MARGIN_M = MAX_CUSTOMER_DISTANCE_M * 1.2;

/** The margin grows most with the north-south extent, because a pin is drawn above its point. */
export function computePinBounds(points: Coordinates[]): MapBounds {
  const { south, west, north, east } = computeBounds(points, 0);
  const heightM = (north - south) * METERS_PER_DEGREE_LATITUDE;
  const diagonalM = computeDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
  return computeBounds(points, Math.max(MIN_MARGIN_M, heightM, diagonalM / 3));
}

interface VisitMapProps {
  /** A visit's snapshot, or the same fields of an order. */
  destination: Pick<VisitSnapshot, 'address' | 'lat' | 'lng' | 'zoneId'>;
  visit: Visit;
  height: number;
  showLegend?: boolean;
}

/** The address, the captured point and the zone. Absent when neither point is known. */
export function VisitMap({
  destination,
  visit,
  height,
  showLegend = false,
}: VisitMapProps): ReactElement | null {
  const { t } = useTranslation('review');
  const { tones } = useTheme();
  const styles = useStyles();
  const { MapView } = usePlatform();
  const { zones } = useProfile();
  const address = getCoordinates(destination);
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
          accessibilityLabel={t('map.description', { address: destination.address })}
          bounds={computePinBounds(pins)}
          zones={zones.filter(({ id }) => id === destination.zoneId)}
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
}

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
