import type { Signature, SignatureStroke } from '@constancia/domain';
import type { Random } from './random';

const SIZE = { width: 350, height: 140 };
const BASELINE_Y = 98;
const POINTS_PER_LETTER = 10;
const SLANT = 0.3;

/** Draws a word as a chain of loops of different heights, the first of them a capital. */
function drawWord(random: Random, startX: number, width: number): SignatureStroke {
  const letterCount = random.drawInteger(4, 6);
  const letterWidth = width / letterCount;
  return Array.from({ length: letterCount }, (_, letterIndex) => {
    const height =
      letterIndex === 0 ? random.drawNumber(58, 74) : random.drawItem([16, 20, 24, 28, 50, -26]);
    const loopWidth = random.drawNumber(-0.1, 0.3) * Math.abs(height) + (letterIndex === 0 ? 8 : 0);
    return Array.from({ length: POINTS_PER_LETTER }, (_, pointIndex): [number, number] => {
      const progress = pointIndex / POINTS_PER_LETTER;
      const rise = (height * (1 - Math.cos(2 * Math.PI * progress))) / 2;
      const x =
        startX +
        (letterIndex + progress) * letterWidth +
        loopWidth * Math.sin(2 * Math.PI * progress) +
        rise * SLANT;
      return [Math.round(x), Math.round(BASELINE_Y - rise - x * 0.03)];
    });
  }).flat();
}

export function drawSignature(random: Random): Signature {
  const firstWidth = random.drawNumber(80, 115);
  const underline: SignatureStroke = [
    [random.drawInteger(40, 90), 120],
    [180, random.drawInteger(102, 114)],
    [random.drawInteger(270, 315), 106],
  ];
  const words = [
    drawWord(random, 45, firstWidth),
    drawWord(random, 62 + firstWidth, random.drawNumber(85, 125)),
  ];
  return { ...SIZE, strokes: random.drawBoolean(0.6) ? [...words, underline] : words };
}
