import { stemmer as dutchStem } from '@orama/stemmers/dutch';
import { stemmer as englishStem } from '@orama/stemmers/english';
import { stemmer as frenchStem } from '@orama/stemmers/french';
import { stemmer as germanStem } from '@orama/stemmers/german';
import { stemmer as italianStem } from '@orama/stemmers/italian';
import { stemmer as portugueseStem } from '@orama/stemmers/portuguese';
import { stemmer as spanishStem } from '@orama/stemmers/spanish';
import { stopwords as dutchStopwords } from '@orama/stopwords/dutch';
import { stopwords as englishStopwords } from '@orama/stopwords/english';
import { stopwords as frenchStopwords } from '@orama/stopwords/french';
import { stopwords as germanStopwords } from '@orama/stopwords/german';
import { stopwords as italianStopwords } from '@orama/stopwords/italian';
import { stopwords as portugueseStopwords } from '@orama/stopwords/portuguese';
import { stopwords as spanishStopwords } from '@orama/stopwords/spanish';
import type { Language } from '@receptionist/contract';
import de from './articles/de.json';
import en from './articles/en.json';
import es from './articles/es.json';
import fr from './articles/fr.json';
import it from './articles/it.json';
import nl from './articles/nl.json';
import pt from './articles/pt.json';

export type ArticleId = keyof typeof en.articles;

interface Article {
  /** Ways of asking for it. */
  asks: string;
  /** Words that hardly anyone would use about anything else, so that one settles it. */
  keywords: string;
  /** Everyday words that point to it. */
  terms: string;
  answer: string;
}

export interface HelpLibrary {
  articles: Record<ArticleId, Article>;
  /** Words that say nothing about a question's topic, beyond the language's stop words. */
  fillers: string;
  stopwords: string[];
  stem(word: string): string;
}

export const libraries: Record<Language, HelpLibrary> = {
  en: { ...en, stem: englishStem, stopwords: englishStopwords },
  es: { ...es, stem: spanishStem, stopwords: spanishStopwords },
  fr: { ...fr, stem: frenchStem, stopwords: frenchStopwords },
  de: { ...de, stem: germanStem, stopwords: germanStopwords },
  it: { ...it, stem: italianStem, stopwords: italianStopwords },
  pt: { ...pt, stem: portugueseStem, stopwords: portugueseStopwords },
  nl: { ...nl, stem: dutchStem, stopwords: dutchStopwords },
};
