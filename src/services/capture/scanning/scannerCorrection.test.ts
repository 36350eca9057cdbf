import { expect, it } from 'vitest';
import { correctTypedText } from './scannerCorrection';

const PRINTABLE_CHARACTERS = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
const [UPPER, LOWER] = ['ABCDEFGHIJKLMNOPQRSTUVWXYZ', 'abcdefghijklmnopqrstuvwxyz'];

it.each([
  ['us', true, ` !"#$%&'()*+,-./0123456789:;<=>?@${LOWER}[\\]^_\`${UPPER}{|}~`],
  ['spain', false, ` !¨·$%/´)=(¿,'.-0123456789Ññ;¡:_"${UPPER}\`ç+&?º${LOWER}^Ç*ª`],
  ['spain', true, ` !¨·$%/´)=(¿,'.-0123456789ñÑ;¡:_"${LOWER}\`Ç+&?º${UPPER}^ç*ª`],
  ['latinAmerica', false, ` ![#$%/{)=(¡,'.-0123456789Ññ;¿:_"${UPPER}´}+&?|${LOWER}¨]*°`],
  ['latinAmerica', true, ` ![#$%/{)=(¡,'.-0123456789ñÑ;¿:_"${LOWER}´}+&?|${UPPER}¨]*°`],
])(
  'restores every printable character with layout=%s and isCapsLockOn=%s',
  (layout, isCapsLockOn, typedText) => {
    expect(correctTypedText(typedText, { layout, isCapsLockOn })).toBe(PRINTABLE_CHARACTERS);
  },
);

it.each([
  ['spain', 'à+Ê*ïó', '[a]{E}"i\'o'],
  ['latinAmerica', 'á+Ë*', '[a]{E}'],
])(
  'separates the dead keys of layout=%s from the vowel that follows',
  (layout, typedText, expectedText) => {
    expect(correctTypedText(typedText, { layout, isCapsLockOn: false })).toBe(expectedText);
  },
);
