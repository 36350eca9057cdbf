// The symbol keys by position: unshifted, then shifted. A dead key is shown as its own accent.
const SYMBOLS_BY_LAYOUT = {
  us: '`-=[]\\;\',./~!@#$%^&*()_+{}|:"<>?',
  spain: 'º\'¡`+çñ´,.-ª!"·$%&/()=?¿^*ÇÑ¨;:_',
  latinAmerica: '|\'¿´+}ñ{,.-°!"#$%&/()=?¡¨*]Ñ[;:_',
};
const QR_SYMBOLOGY_PREFIX = ']Q1';

export type RingLayout = keyof typeof SYMBOLS_BY_LAYOUT;

interface RingSettings {
  ringLayout: RingLayout;
  isCapsLockOn: boolean;
  hasSymbologyPrefix: boolean;
}

const invertCase = (character: string): string =>
  character === character.toUpperCase() ? character.toLowerCase() : character.toUpperCase();

/** Returns the text that reaches the phone before each Enter. Control characters type nothing. */
export function listTypedLines(code: string, settings: RingSettings): string[] {
  const typedSymbols = SYMBOLS_BY_LAYOUT[settings.ringLayout];
  const typeCharacter = (character: string): string => {
    if (character < ' ') return '';
    const typedCharacter = typedSymbols[SYMBOLS_BY_LAYOUT.us.indexOf(character)] ?? character;
    return settings.isCapsLockOn ? invertCase(typedCharacter) : typedCharacter;
  };
  return `${settings.hasSymbologyPrefix ? QR_SYMBOLOGY_PREFIX : ''}${code}`
    .split(/\r\n?|\n/)
    .map((line) => Array.from(line, typeCharacter).join(''));
}
