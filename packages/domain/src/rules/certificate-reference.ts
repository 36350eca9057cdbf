/** Returns the reference in its printed form, such as `7F3A-09BC-D214`, or null for other text. */
export function parseCertificateReference(text: string): string | null {
  const match = /^([0-9A-F]{4})[ -]?([0-9A-F]{4})[ -]?([0-9A-F]{4})$/.exec(
    text.trim().toUpperCase(),
  );
  return match && match.slice(1).join('-');
}
