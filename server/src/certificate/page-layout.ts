import { resolvePackageFile } from '../resource-paths';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 40 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
const COLUMN_GAP = 12;
const COLUMN_COUNT = 3;
const COLUMN_PITCH = (CONTENT_WIDTH + COLUMN_GAP) / COLUMN_COUNT;

export const COLORS = {
  navy: '#0B1F3A',
  onNavy: '#FFFFFF',
  onNavySecondary: '#B6C4D9',
  text: '#1F2937',
  secondaryText: '#5B6472',
  border: '#D5DCE5',
  surface: '#F8FAFC',
  accent: '#0B5ED7',
  flameGradient: ['#38BDF8', '#22C55E'] as const,
};
export const TONES = {
  success: { text: '#146C43', fill: '#E8F6EE' },
  neutral: { text: '#0B4A9E', fill: '#E8F1FD' },
  warning: { text: '#92400E', fill: '#FFF6E5' },
  danger: { text: '#B02A37', fill: '#FDECEC' },
};

const resolveFont = (weight: string): string =>
  resolvePackageFile(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
export const FONTS = {
  regular: resolveFont('400Regular'),
  medium: resolveFont('500Medium'),
  bold: resolveFont('700Bold'),
};

// Contextual alternates would draw the x of an id such as 1x2 as a multiplication sign, and decoding
// the positioning tables would take most of the rendering time. pdfkit's types lack this form,
// which is the only one that turns a feature off.
const FONT_FEATURES = { calt: false, kern: false, mark: false, mkmk: false } as never;
const MIN_FONT_SIZE = 3;
const FONT_SIZE_STEP = 0.5;
const LABEL_HEIGHT = 12;
const MAX_VALUE_HEIGHT = 31;
const ROW_GAP = 7;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface TextStyle {
  size: number;
  font?: keyof typeof FONTS;
  color?: string;
  align?: 'center' | 'right';
  characterSpacing?: number;
}

export const LABEL_STYLE: TextStyle = { size: 8, color: COLORS.secondaryText };

export function createRowBox(y: number, height: number): Box {
  return { x: PAGE.margin, y, width: CONTENT_WIDTH, height };
}

/** Shrinks `text` until it fits `box`, since a certificate must not omit any. Returns its height. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  { x, y, width, height }: Box,
  { size, font = 'regular', color = COLORS.text, ...style }: TextStyle,
): number {
  const content = text.normalize().replace(/[\s\p{Cc}]+/gu, ' ');
  const options = { ...style, width, features: FONT_FEATURES };
  const measureHeight = (fontSize: number): number =>
    document.font(FONTS[font], fontSize).heightOfString(content, options);
  let fontSize = size;
  while (fontSize > MIN_FONT_SIZE && measureHeight(fontSize) > height) fontSize -= FONT_SIZE_STEP;
  const textHeight = measureHeight(fontSize);
  // With a height, pdfkit never continues on a new page.
  document.fillColor(color).text(content, x, y, { ...options, height: PAGE.height });
  return textHeight;
}

export type Field = [label: string, value: string, columnSpan?: number];

/** Draws a heading and rows of fields from `top`, and returns where they end. */
export function drawSection(
  document: PDFKit.PDFDocument,
  top: number,
  title: string,
  rows: Field[][],
): number {
  drawText(document, title.toUpperCase(), createRowBox(top + 7, LABEL_HEIGHT), {
    size: 8.5,
    font: 'bold',
    color: COLORS.accent,
    characterSpacing: 0.4,
  });
  document.rect(PAGE.margin, top + 21, CONTENT_WIDTH, 0.6).fill(COLORS.border);
  let y = top + 28;
  for (const fields of rows) {
    let x = PAGE.margin;
    let rowHeight = 0;
    for (const [label, value, columnSpan = 1] of fields) {
      const width = columnSpan * COLUMN_PITCH - COLUMN_GAP;
      drawText(document, label, { x, y, width, height: LABEL_HEIGHT }, LABEL_STYLE);
      const valueBox = { x, y: y + LABEL_HEIGHT, width, height: MAX_VALUE_HEIGHT };
      const valueHeight = drawText(document, value, valueBox, { size: 10.5, font: 'medium' });
      rowHeight = Math.max(rowHeight, LABEL_HEIGHT + valueHeight);
      x += columnSpan * COLUMN_PITCH;
    }
    y += rowHeight + ROW_GAP;
  }
  return y;
}
