import { languages } from '@receptionist/contract';
import { describe, expect, test } from 'vitest';
import { findArticle } from './findArticle';
import unseen from './testing/unseenQuestions.json';

// These questions are model-written and were not used for tuning. Keep it so: add none of their
// words to the articles, or write a fresh set first.
describe.each(languages)('in %s', (language) => {
  const { questions, offTopic } = unseen[language];

  test('at least eight of ten unseen questions find their article', () => {
    const missed = questions.filter(
      ({ question, article }) => findArticle(language, question) !== article,
    );
    expect(questions).toHaveLength(10);
    expect(missed.length, JSON.stringify(missed)).toBeLessThanOrEqual(2);
  });

  test('off-topic questions are declined', () => {
    expect(offTopic.filter((question) => findArticle(language, question))).toEqual([]);
  });
});
