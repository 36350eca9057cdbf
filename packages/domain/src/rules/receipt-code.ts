const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]/g;
/** An AIM symbology identifier, such as `]Q1`, which a scanner can be configured to send first. */
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;

/** Returns the form in which codes are compared, whichever device read them. */
export function canonicalizeCode(code: string): string {
  return code.replace(CONTROL_CHARACTERS, '').trim().replace(SYMBOLOGY_PREFIX, '').trim();
}
