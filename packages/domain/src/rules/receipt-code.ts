const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]/g;
/** The AIM symbology identifier of a QR code, which a scanner can be configured to send first. */
const SYMBOLOGY_PREFIX = /^\]Q\d/;

/** Returns the form in which codes are compared, whichever device read them. */
export function canonicalizeCode(code: string): string {
  return code.replace(CONTROL_CHARACTERS, '').trim().replace(SYMBOLOGY_PREFIX, '').trim();
}
