const MAX_READABLE_LENGTH = 200;

/**
 * Returns the name of a user's database, evidence directory and settings. Distinct ids give
 * distinct names, also on a case-insensitive file system.
 */
export function getStorageName(userId: string): string {
  const escapedId = userId.replace(/[^a-z0-9-]/g, (character) => {
    return `_${character.charCodeAt(0).toString(16)}`;
  });
  if (escapedId.length <= MAX_READABLE_LENGTH) return `user-${escapedId}`;
  // An id has up to 128 ASCII characters and a file name up to 255 bytes. Base 36 needs 174.
  const packedId = [...userId].reduce(
    (value, character) => value * BigInt(128) + BigInt(character.charCodeAt(0)),
    BigInt(0),
  );
  return `user_${packedId.toString(36)}`;
}
