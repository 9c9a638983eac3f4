import { foldedWords, type Language } from '@receptionist/contract';
import MiniSearch, { type SearchResult } from 'minisearch';
import { type ArticleId, type HelpLibrary, libraries } from './libraries';

type Finder = (question: string) => ArticleId | undefined;

const FIELD_WEIGHTS = { keywords: 6, terms: 3, asks: 1, answer: 0.3 };
const SAMPLE_WEIGHT = 0.6;
const SHORTEST_CORRECTED_WORD = 6;

/** The commonest typo, which an edit distance counts as two. */
function withNeighboursSwapped(word: string): string[] {
  return [...word.slice(1)].map(
    (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2),
  );
}

/** Reads a text as the stems of the words that carry its meaning, with typos corrected. */
function stemsReader({
  articles,
  fillers,
  stopwords,
  stem,
}: HelpLibrary): (text: string) => string[] {
  const ignored = new Set(foldedWords(`${stopwords.join(' ')} ${fillers}`));
  const vocabulary = new Set<string>();
  for (const { keywords, terms, asks, answer } of Object.values(articles)) {
    foldedWords(`${keywords} ${terms}`).forEach((term) => ignored.delete(term));
    foldedWords(`${keywords} ${terms} ${asks} ${answer}`).forEach((word) => vocabulary.add(word));
  }

  const knownStems = new Set([...vocabulary].map((word) => stem(word)));
  const spellings = new MiniSearch<{ id: string }>({ fields: ['id'] });
  spellings.addAll([...vocabulary].map((id) => ({ id })));
  function corrected(word: string): string {
    if (word.length < SHORTEST_CORRECTED_WORD || ignored.has(word) || knownStems.has(stem(word)))
      return word;
    const unswapped = withNeighboursSwapped(word).find((spelling) => vocabulary.has(spelling));
    if (unswapped) return unswapped;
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

/** Every word and each pair of neighbours, small ones too: "run out" and "turn off" mean more than their parts. */
function phrasesOf(text: string, { stem }: HelpLibrary): string[] {
  const stems = foldedWords(text).map((word) => stem(word));
  return [...new Set([...stems, ...stems.slice(1).map((second, at) => `${stems[at]} ${second}`)])];
}

/** For each article, its sample question that is worded most like the one asked. */
function sampleMatcher(
  library: HelpLibrary,
): (question: string) => Map<string, { score: number; shared: number }> {
  const samples = new MiniSearch({
    fields: ['text'],
    storeFields: ['article'],
    tokenize: (text) => phrasesOf(text, library),
  });
  for (const [article, { asks }] of Object.entries(library.articles)) {
    samples.addAll(
      asks.split(/(?<=[?.]) /).map((text, at) => ({ id: `${article} ${at}`, article, text })),
    );
  }
  return (question) => {
    const { length } = phrasesOf(question, library);
    const worstFirst = samples.search(question).sort((a, b) => relevance(a) - relevance(b));
    return new Map(
      worstFirst.map((found) => [
        found.article,
        { score: relevance(found), shared: found.queryTerms.length / length },
      ]),
    );
  };
}

function createFinder(library: HelpLibrary): Finder {
  const stemsOf = stemsReader(library);
  const matchSamples = sampleMatcher(library);
  const index = new MiniSearch({ fields: Object.keys(FIELD_WEIGHTS), tokenize: stemsOf });
  index.addAll(Object.entries(library.articles).map(([id, article]) => ({ id, ...article })));

  return (question) => {
    const samples = matchSamples(question);
    const rank = (found: SearchResult) =>
      relevance(found) + SAMPLE_WEIGHT * (samples.get(found.id)?.score ?? 0);
    const results = index
      .search(question, { boost: FIELD_WEIGHTS })
      .sort((a, b) => rank(b) - rank(a));
    const knownWords = new Set(results.flatMap(({ queryTerms }) => queryTerms)).size;
    const isMostlyKnown = knownWords * 2 > stemsOf(question).length;
    // One telling word is enough among familiar ones; "minutes to boil an egg" has only strangers beside it.
    const best = results.find(({ id, match }) => {
      const fields = Object.values(match).flat();
      const tellingWords = fields.filter((field) => field === 'terms').length;
      const isLikeSample = (samples.get(id)?.shared ?? 0) >= 0.5;
      return (
        fields.includes('keywords') ||
        tellingWords >= 2 ||
        (isMostlyKnown && (tellingWords === 1 || isLikeSample))
      );
    });
    return best?.id as ArticleId | undefined;
  };
}

const finders: Partial<Record<Language, Finder>> = {};

/** The article that answers a question, or undefined when none does. */
export function findArticle(language: Language, question: string): ArticleId | undefined {
  return (finders[language] ??= createFinder(libraries[language]))(question);
}
