import { z } from 'zod';

export const MAX_SIGNATURE_STROKES = 200;
export const MAX_STROKE_POINTS = 5000;
export const MAX_SIGNATURE_POINTS = 20_000;
const MAX_CANVAS_SIZE = 4096;
const MIN_STROKE_EXTENT = 8;

const canvasCoordinateSchema = z.number().min(0).max(MAX_CANVAS_SIZE);
const strokeSchema = z
  .array(z.tuple([canvasCoordinateSchema, canvasCoordinateSchema]))
  .min(1)
  .max(MAX_STROKE_POINTS);

/** Strokes of `[x, y]` points on a canvas of `width` by `height`. */
export const signatureSchema = z.strictObject({
  width: canvasCoordinateSchema.min(1),
  height: canvasCoordinateSchema.min(1),
  strokes: z
    .array(strokeSchema)
    .min(1)
    .max(MAX_SIGNATURE_STROKES)
    .refine(
      (strokes) => countSignaturePoints(strokes) <= MAX_SIGNATURE_POINTS,
      `Expected at most ${MAX_SIGNATURE_POINTS} points`,
    ),
});
export type Signature = z.infer<typeof signatureSchema>;
export type SignatureStroke = z.infer<typeof strokeSchema>;

export function countSignaturePoints(strokes: SignatureStroke[]): number {
  return strokes.reduce((pointCount, stroke) => pointCount + stroke.length, 0);
}

/** False for an empty pad and for dots. */
export function hasSignatureInk(strokes: SignatureStroke[]): boolean {
  return strokes.some(
    ([start, ...points]) =>
      start && points.some(([x, y]) => Math.hypot(x - start[0], y - start[1]) >= MIN_STROKE_EXTENT),
  );
}

/** Returns SVG path data that joins the points with quadratic curves through their midpoints. */
export function buildStrokePath(stroke: SignatureStroke): string {
  return stroke
    .map(([x, y], index) => {
      const nextPoint = stroke[index + 1];
      const moveCommand = index === 0 ? `M${x} ${y}` : '';
      if (!nextPoint) return `${moveCommand}L${x} ${y}`;
      return `${moveCommand}Q${x} ${y} ${(x + nextPoint[0]) / 2} ${(y + nextPoint[1]) / 2}`;
    })
    .join('');
}
