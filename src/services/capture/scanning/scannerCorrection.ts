import { z } from 'zod';

// A scanner sends US key positions. Each row lists what those keys type under a phone's layout.
const SYMBOLS_BY_LAYOUT = {
  us: '@#^&*()-_=+[{]}\\|;:\'"<>/?`~',
  latinAmerica: '"#&/()=\'?¿¡´¨+*}]ñÑ{[;:-_|°',
  spain: '"·&/()=\'?¡¿`^+*çÇñÑ´¨;:-_ºª',
};
const KEYBOARD_LAYOUTS = ['us', 'latinAmerica', 'spain'] as const;

// A dead key and the vowel after it arrive as one accented letter.
const ACCENTED_VOWELS = /[À-ÂÄÈ-ÏÒ-ÔÖÙ-Ýà-âäè-ïò-ôöù-ýÿ]/g;
const DEAD_KEY_BY_COMBINING_MARK: Record<string, string> = {
  '\u0300': '`',
  '\u0301': '´',
  '\u0302': '^',
  '\u0308': '¨',
};

/** How the phone interprets the ring's keystrokes. */
export const scannerCorrectionSchema = z.object({
  layout: z.enum(KEYBOARD_LAYOUTS),
  isCapsLockOn: z.boolean(),
});
export type ScannerCorrection = z.infer<typeof scannerCorrectionSchema>;

export const NO_CORRECTION: ScannerCorrection = { layout: 'us', isCapsLockOn: false };
const CORRECTIONS = KEYBOARD_LAYOUTS.flatMap((layout) =>
  [false, true].map((isCapsLockOn) => ({ layout, isCapsLockOn })),
);

function splitDeadKey(accentedVowel: string): string {
  const [vowel = '', mark = ''] = accentedVowel.normalize('NFD');
  return `${DEAD_KEY_BY_COMBINING_MARK[mark]}${vowel}`;
}

function invertCase(character: string): string {
  return character === character.toLowerCase() ? character.toUpperCase() : character.toLowerCase();
}

/** Returns the text that the scanner read, given the text that the phone received. */
export function correctTypedText(
  typedText: string,
  { layout, isCapsLockOn }: ScannerCorrection,
): string {
  const keystrokes = layout === 'us' ? typedText : typedText.replace(ACCENTED_VOWELS, splitDeadKey);
  return Array.from(keystrokes, (typedCharacter) => {
    const character = isCapsLockOn ? invertCase(typedCharacter) : typedCharacter;
    return SYMBOLS_BY_LAYOUT.us[SYMBOLS_BY_LAYOUT[layout].indexOf(character)] ?? character;
  }).join('');
}

/** Returns every correction, those that keep more of `current` first. */
export function listCorrections(current: ScannerCorrection): ScannerCorrection[] {
  const countChanges = ({ layout, isCapsLockOn }: ScannerCorrection): number =>
    Number(layout !== current.layout) + Number(isCapsLockOn !== current.isCapsLockOn);
  return [...CORRECTIONS].sort((left, right) => countChanges(left) - countChanges(right));
}
