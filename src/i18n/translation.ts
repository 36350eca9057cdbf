/** The keys of an English namespace with any text, so that a missing or extra key fails `tsc`. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string ? string : Translation<Namespace[Key]>;
};
