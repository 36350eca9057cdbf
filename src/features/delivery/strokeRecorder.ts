import { MAX_STROKE_POINTS, type SignatureStroke } from '@constancia/domain';

/** Strokes are stored in these units, whatever the size of the screen. */
export const SIGNATURE_CANVAS = { width: 360, height: 138 };

const MIN_POINT_DISTANCE = 1;

interface StrokeRecorder {
  setPadWidth: (padWidth: number) => void;
  /** Takes a position in the pad's own points, which may lie outside it. */
  addPoint: (position: { x: number; y: number }) => void;
  finishStroke: () => SignatureStroke;
}

export function createStrokeRecorder(
  onStrokeChange: (stroke: SignatureStroke) => void,
): StrokeRecorder {
  let scale = 1;
  let stroke: SignatureStroke = [];

  function convertCoordinate(padCoordinate: number, maximum: number): number {
    return Math.round(Math.min(maximum, Math.max(0, padCoordinate * scale)) * 10) / 10;
  }

  function setStroke(points: SignatureStroke): void {
    stroke = points;
    onStrokeChange(points);
  }

  return {
    setPadWidth(padWidth) {
      // A screen that is covered by another one can report no width.
      if (padWidth > 0) scale = SIGNATURE_CANVAS.width / padWidth;
    },
    addPoint(position) {
      const x = convertCoordinate(position.x, SIGNATURE_CANVAS.width);
      const y = convertCoordinate(position.y, SIGNATURE_CANVAS.height);
      const lastPoint = stroke.at(-1);
      if (lastPoint && Math.hypot(x - lastPoint[0], y - lastPoint[1]) < MIN_POINT_DISTANCE) return;
      if (stroke.length < MAX_STROKE_POINTS) setStroke([...stroke, [x, y]]);
    },
    finishStroke() {
      const finishedStroke = stroke;
      setStroke([]);
      return finishedStroke;
    },
  };
}
