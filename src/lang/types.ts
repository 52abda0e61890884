import type { en } from './en';

type WithAnyTexts<Texts> = { [Key in keyof Texts]: Texts[Key] extends string ? string : WithAnyTexts<Texts[Key]> };

/** Exactly the keys of the English texts. */
export type Translation = WithAnyTexts<typeof en>;
