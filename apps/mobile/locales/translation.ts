/** The keys of an English file, less its singular forms, which Vietnamese and Japanese lack. */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
