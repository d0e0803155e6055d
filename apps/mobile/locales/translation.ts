type Singular = `${string}_one`;

/** The keys of an English file. Singular forms are optional: Vietnamese and Japanese have none. */
export type Translation<English> = {
  [Key in keyof English as Key extends Singular ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
} & { [Key in keyof English & Singular]?: string };
