// A scanner sends US key positions. Each row lists what those keys type under a phone's layout.
const US_CHARACTERS = `-_/?:;=+&*()@#^<>'"[]{}`;
const TYPED_CHARACTERS_BY_LAYOUT = {
  spain: `'?-_Ññ¡¿/()="·&;:´¨\`+^*`,
  latinAmerica: `'?-_Ññ¿¡/()="#&;:{[´+¨*`,
};

/** Returns what a US scanner read if a Spanish layout typed `typedCode`. For hints, never matches. */
export function listUsLayoutCodes(typedCode: string): string[] {
  return Object.values(TYPED_CHARACTERS_BY_LAYOUT).map((typedCharacters) =>
    Array.from(
      typedCode,
      (character) => US_CHARACTERS[typedCharacters.indexOf(character)] ?? character,
    ).join(''),
  );
}
