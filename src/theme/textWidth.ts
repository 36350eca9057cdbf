// Inter's average glyph width, as a share of the font size.
const GLYPH_WIDTH_RATIO = 0.56;

/** For SVG text, which cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * GLYPH_WIDTH_RATIO;
}
