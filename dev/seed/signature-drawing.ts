import type { Signature, SignatureStroke } from '@constancia/domain';
import type { Random } from './random';

const SIZE = { width: 350, height: 140 };
const BASELINE_Y = 98;
const POINTS_PER_LETTER = 10;
const SLANT = 0.3;

/** Draws a word as a chain of loops of different heights, the first of them a capital. */
function sampleWord(random: Random, startX: number, width: number): SignatureStroke {
  const letterCount = random.sampleInteger(4, 6);
  const letterWidth = width / letterCount;
  return Array.from({ length: letterCount }, (_, letterIndex) => {
    const height =
      letterIndex === 0
        ? random.sampleNumber(58, 74)
        : random.sampleItem([16, 20, 24, 28, 50, -26]);
    const loopWidth =
      random.sampleNumber(-0.1, 0.3) * Math.abs(height) + (letterIndex === 0 ? 8 : 0);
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

export function sampleSignature(random: Random): Signature {
  const firstWidth = random.sampleNumber(80, 115);
  const underline: SignatureStroke = [
    [random.sampleInteger(40, 90), 120],
    [180, random.sampleInteger(102, 114)],
    [random.sampleInteger(270, 315), 106],
  ];
  const words = [
    sampleWord(random, 45, firstWidth),
    sampleWord(random, 62 + firstWidth, random.sampleNumber(85, 125)),
  ];
  return { ...SIZE, strokes: random.sampleBoolean(0.6) ? [...words, underline] : words };
}
