/** The keys of an English catalog, without the singular forms that Japanese does not have. */
export type Translation<Catalog> = {
  [Key in keyof Catalog as Exclude<Key, `${string}_one`>]: Catalog[Key] extends string
    ? string
    : Translation<Catalog[Key]>;
};
