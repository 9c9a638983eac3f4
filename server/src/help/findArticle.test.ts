import { languages } from '@receptionist/contract';
import { expect, test } from 'vitest';
import { findArticle } from './findArticle';
import { libraries } from './libraries';
import tuning from './testing/tuningQuestions.json';

test.each(Object.keys(tuning))(
  'the model-written tuning questions keep their score in %s',
  (language) => {
    const { questions, offTopic } = tuning[language];
    const missed = questions.filter(
      ({ question, article }) => findArticle(language, question) !== article,
    );
    expect(missed.length, JSON.stringify(missed)).toBeLessThanOrEqual(questions.length / 5);
    expect(offTopic.filter((question) => findArticle(language, question))).toEqual([]);
  },
);

test.each(languages)("each article's first question finds it in %s", (language) => {
  const asked = Object.entries(libraries[language].articles).map(([id, { asks }]) => [
    id,
    asks.split('?')[0],
  ]);
  expect(asked.filter(([id, question]) => findArticle(language, question) !== id)).toEqual([]);
});

test.each([
  ['en', 'how do i cancell my subscripton', 'cancel'],
  ['en', 'reciept', 'invoices'],
  ['en', 'notifcations', 'notifications'],
  ['de', 'OEFFNUNGSZEITEN ändern', 'hours'],
  ['fr', 'ecouter un enregistement', 'recordings'],
  ['es', 'olvide la contrasena', 'password'],
])('in %s, "%s" finds %s despite its spelling', (language, question, article) => {
  expect(findArticle(language, question)).toBe(article);
});

test.each(['How many minutes to boil an egg?', 'What is the price of bitcoin?', '???', 'hello'])(
  '"%s" is declined',
  (question) => {
    expect(findArticle('en', question)).toBeUndefined();
  },
);
