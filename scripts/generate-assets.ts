// Writes assets/images and assets/sounds. Run `npx tsx scripts/generate-assets.ts` after a change.
import { writeFile } from 'node:fs/promises';
import { LOGO } from '@constancia/domain';
import sharp from 'sharp';
import { FIXED_COLORS } from '../src/theme/colors';

const { navy, flameGradient } = FIXED_COLORS.brand;

interface ImageOptions {
  sizePx: number;
  flameScale: number;
  /** When omitted, the background is transparent. */
  cornerRadius?: number;
  flameFill?: string;
}

const IMAGES: Record<string, ImageOptions> = {
  // iOS rounds the corners itself.
  icon: { sizePx: 1024, flameScale: 0.92, cornerRadius: 0 },
  // Android's launcher masks can crop everything outside the central 61 %.
  'adaptive-icon': { sizePx: 1024, flameScale: 0.62 },
  'splash-icon': { sizePx: 1024, flameScale: 0.85 },
  favicon: { sizePx: 64, flameScale: 1, cornerRadius: LOGO.cornerRadius },
  // Android draws only the alpha channel of a notification icon.
  'notification-icon': { sizePx: 96, flameScale: 1.2, flameFill: 'white' },
};

function buildLogoSvg({
  sizePx,
  flameScale,
  cornerRadius,
  flameFill = 'url(#flame)',
}: ImageOptions): string {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${navy}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
    <linearGradient id="flame" x2="0.7" y2="1">
      <stop stop-color="${flameGradient[0]}"/><stop offset="1" stop-color="${flameGradient[1]}"/>
    </linearGradient>
    <mask id="check">
      <rect width="100" height="100" fill="white"/>
      <path d="${LOGO.checkPath}" fill="none" stroke="black" stroke-width="${LOGO.checkStrokeWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    ${background}
    <path d="${LOGO.flamePath}" fill="${flameFill}" mask="url(#check)"
      transform="translate(50 50) scale(${flameScale}) translate(-50 -50)"/>
  </svg>`;
}

/** A frequency of 0 is silence. */
type Note = [frequencyHz: number, durationMs: number];

const SAMPLE_RATE_HZ = 22_050;
const FADE_SAMPLE_COUNT = 110;

// Each sound has its own rhythm, so that it can be told apart in street noise.
// prettier-ignore
const SOUNDS: Record<string, Note[]> = {
  success: [[1319, 80], [1976, 140]],
  duplicate: [[880, 80], [0, 60], [880, 80]],
  prompt: [[659, 200], [0, 50], [523, 70], [0, 30], [659, 70], [0, 30], [1047, 160]],
  error: [[196, 380]],
  warning: [[1175, 140], [0, 40], [988, 140], [0, 40], [784, 220]],
};

function synthesizeNote([frequencyHz, durationMs]: Note): number[] {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE_HZ);
  // Saturation adds the harmonics that make a low note audible on a phone's speaker.
  const gain = frequencyHz < 400 ? 8 : 1.5;
  return Array.from({ length: sampleCount }, (_, index) => {
    const envelope = Math.min(
      1,
      index / FADE_SAMPLE_COUNT,
      (sampleCount - index) / FADE_SAMPLE_COUNT,
    );
    const sine = Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
    return 0.8 * envelope * Math.tanh(gain * sine);
  });
}

/** Encodes mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return wav;
}

async function generateAssets(): Promise<void> {
  for (const [name, options] of Object.entries(IMAGES)) {
    await sharp(Buffer.from(buildLogoSvg(options)))
      .png({ compressionLevel: 9 })
      .toFile(`assets/images/${name}.png`);
  }
  for (const [name, notes] of Object.entries(SOUNDS)) {
    await writeFile(`assets/sounds/${name}.wav`, encodeWav(notes.flatMap(synthesizeNote)));
  }
}

void generateAssets();
