import { estimateTextWidth } from '../../theme/textWidth';

const MIN_LABEL_GAP = 4;

/** Returns the smallest step at which neighbouring labels, centred on their slots, do not touch. */
export function computeLabelStep(labels: string[], slotWidth: number, fontSize: number): number {
  const widths = labels.map((label) => estimateTextWidth(label, fontSize));
  const spacing = Math.max(...widths.map((width, index) => (width + (widths[index + 1] ?? 0)) / 2));
  // Once labels are skipped, there is room to separate the remaining ones clearly.
  return spacing + MIN_LABEL_GAP < slotWidth
    ? 1
    : Math.ceil((spacing * 1.5 + MIN_LABEL_GAP) / slotWidth);
}

/** Returns the label's centre, moved inwards when it would cross an edge of the chart. */
export function clampLabelCenter(center: number, labelWidth: number, chartWidth: number): number {
  const inset = (labelWidth + MIN_LABEL_GAP) / 2;
  return Math.min(chartWidth - inset, Math.max(inset, center));
}
