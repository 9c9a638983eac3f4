import type { Language } from '@receptionist/contract';

/** Each in its own language, so that someone who cannot read the present one finds theirs. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
};
