type PluralStem<Key> = Key extends `${infer Stem}_other` ? Stem : never;

/** The keys of `Source`, plus `ExtraForm` variants of each plural key. */
type Translation<Source, ExtraForm extends string = never> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key], ExtraForm>;
} & Record<`${PluralStem<keyof Source>}_${ExtraForm}`, string>;

/** One topic's texts. Russian and Uzbek must have exactly the keys of English, and Russian its two extra plural forms. */
export function defineCatalog<English>(catalog: {
  en: English;
  ru: Translation<NoInfer<English>, 'few' | 'many'>;
  uz: Translation<NoInfer<English>>;
}) {
  return catalog;
}
