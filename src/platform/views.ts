import type { Coordinates, HeatCell, MapBounds, Zone } from '@constancia/domain';

export interface MapPin extends Coordinates {
  id: string;
  color: string;
  /** Names a pressable pin for screen readers. */
  label?: string;
  /** From 2 up, the pin is a disc that shows this number: a cluster, or several items on one point. */
  count?: number;
  /** A short text inside the pin, such as a stop number. */
  text?: string;
  /** Draws the pin larger and above the others. */
  isHighlighted?: boolean;
}

export interface MapViewport {
  bounds: MapBounds;
  /** The fractional Web Mercator level: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The region to fit, initially and whenever its values change. */
  bounds: MapBounds;
  /** Each new object moves the map to that region, such as a pressed cluster. Keep it in state. */
  focusBounds?: MapBounds;
  accessibilityLabel: string;
  zones?: Zone[];
  pins?: MapPin[];
  userPosition?: (Coordinates & { accuracyM?: number | null }) | null;
  heatCells?: { cells: HeatCell[]; cellSizeM: number };
  /** A dashed circle, such as the allowed distance around an address. */
  radius?: { center: Coordinates; radiusM: number };
  /** A dashed line, such as from an address to the captured point. */
  connector?: { from: Coordinates; to: Coordinates; color: string };
  /** Enables pan and zoom, and reports the visible region after each gesture. */
  onBoundsChange?: (bounds: MapBounds) => void;
  /** Enables pan and zoom, and reports the viewport after the first layout and after each move. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPinPress?: (pinId: string) => void;
}

/** A dialog that is visible while mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}
