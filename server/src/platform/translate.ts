import { type Language, languages } from '@receptionist/contract';
import { createInstance } from 'i18next';

export type Translate<Key extends string> = (
  language: Language,
  key: Key,
  values?: Record<string, string | number>,
) => string;

/**
 * An area's texts in all seven languages; a missing one does not compile.
 * Values go in as they are, so a page must escape the result.
 */
export function translator<Key extends string>(
  texts: { en: Record<Key, string> } & Record<Language, Record<NoInfer<Key>, string>>,
): Translate<Key> {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    resources: Object.fromEntries(
      languages.map((language) => [language, { translation: texts[language] }]),
    ),
    interpolation: { escapeValue: false },
  });
  return (language, key, values) => i18n.t(key as string, { lng: language, replace: values });
}
