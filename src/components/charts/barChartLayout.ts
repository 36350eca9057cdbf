// Inter's average glyph width, as a share of the font size.
const GLYPH_WIDTH_RATIO = 0.56;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * GLYPH_WIDTH_RATIO;
}

/** Returns the smallest step at which neighbouring labels, centred on their slots, do not touch. */
export function computeLabelStep(labels: string[], slotWidth: number, fontSize: number): number {
  const widths = labels.map((label) => estimateTextWidth(label, fontSize));
  const spacing = Math.max(...widths.map((width, index) => (width + (widths[index + 1] ?? 0)) / 2));
  // Once labels are skipped, there is room to separate the remaining ones clearly.
  return spacing < slotWidth ? 1 : Math.ceil((spacing * 1.6) / slotWidth);
}

/** Returns the label's centre, moved inwards when it would cross an edge of the chart. */
export function clampLabelCenter(center: number, labelWidth: number, chartWidth: number): number {
  return Math.min(chartWidth - labelWidth / 2, Math.max(labelWidth / 2, center));
}
