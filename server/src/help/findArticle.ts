import { foldedWords, type Language } from '@receptionist/contract';
import MiniSearch, { type SearchResult } from 'minisearch';
import { type ArticleId, type HelpLibrary, libraries } from './libraries';

type Finder = (question: string) => ArticleId | undefined;

const FIELD_WEIGHTS = { terms: 3, asks: 1, answer: 0.3 };
const SHORTEST_CORRECTED_WORD = 6;

/** Reads a text as the stems of the words that carry its meaning, with typos corrected. */
function stemsReader({
  articles,
  fillers,
  stopwords,
  stem,
}: HelpLibrary): (text: string) => string[] {
  const ignored = new Set(foldedWords(`${stopwords.join(' ')} ${fillers}`));
  const vocabulary = new Set<string>();
  for (const { terms, asks, answer } of Object.values(articles)) {
    foldedWords(terms).forEach((term) => ignored.delete(term));
    foldedWords(`${terms} ${asks} ${answer}`).forEach((word) => vocabulary.add(word));
  }

  const knownStems = new Set([...vocabulary].map((word) => stem(word)));
  const spellings = new MiniSearch<{ id: string }>({ fields: ['id'] });
  spellings.addAll([...vocabulary].map((id) => ({ id })));
  function corrected(word: string): string {
    if (word.length < SHORTEST_CORRECTED_WORD || ignored.has(word) || knownStems.has(stem(word)))
      return word;
    const [nearest] = spellings.search(word, { fuzzy: 0.18, maxFuzzy: 2, prefix: true });
    return (nearest?.id as string | undefined) ?? word;
  }

  const carriesMeaning = (word: string) => !ignored.has(word) && /\p{L}{2}/u.test(word);
  return (text) => [
    ...new Set(
      foldedWords(text)
        .map(corrected)
        .filter(carriesMeaning)
        .map((word) => stem(word)),
    ),
  ];
}

// MiniSearch multiplies by the number of matched words, which lets two common ones beat a telling one.
const relevance = ({ score, queryTerms }: SearchResult): number => score / queryTerms.length;

function createFinder(library: HelpLibrary): Finder {
  const stemsOf = stemsReader(library);
  const index = new MiniSearch({ fields: Object.keys(FIELD_WEIGHTS), tokenize: stemsOf });
  index.addAll(Object.entries(library.articles).map(([id, article]) => ({ id, ...article })));

  return (question) => {
    const results = index
      .search(question, { boost: FIELD_WEIGHTS })
      .sort((a, b) => relevance(b) - relevance(a));
    const knownWords = new Set(results.flatMap(({ queryTerms }) => queryTerms)).size;
    const isMostlyKnown = knownWords * 2 > stemsOf(question).length;
    // One telling word is enough among familiar ones; "minutes to boil an egg" has only strangers beside it.
    const best = results.find(({ match }) => {
      const tellingWords = Object.values(match).filter((fields) => fields.includes('terms')).length;
      return tellingWords >= (isMostlyKnown ? 1 : 2);
    });
    return best?.id as ArticleId | undefined;
  };
}

const finders: Partial<Record<Language, Finder>> = {};

/** The article that answers a question, or undefined when none does. */
export function findArticle(language: Language, question: string): ArticleId | undefined {
  return (finders[language] ??= createFinder(libraries[language]))(question);
}
