import type { Coordinates, HeatCell, MapBounds, Zone } from '@constancia/domain';

export interface MapPin extends Coordinates {
  id: string;
  color: string;
  /** Names a pressable pin for screen readers. */
  label?: string;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The region to fit, initially and whenever its values change. */
  bounds: MapBounds;
  accessibilityLabel: string;
  zones?: Zone[];
  pins?: MapPin[];
  heatCells?: { cells: HeatCell[]; cellSizeM: number };
  /** A dashed circle, such as the allowed distance around an address. */
  radius?: { center: Coordinates; radiusM: number };
  /** A dashed line, such as from an address to the captured point. */
  connector?: { from: Coordinates; to: Coordinates; color: string };
  /** Enables pan and zoom, and reports the visible region after each gesture. */
  onBoundsChange?: (bounds: MapBounds) => void;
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
