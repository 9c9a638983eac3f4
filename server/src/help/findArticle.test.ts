import { languages } from '@receptionist/contract';
import { expect, test } from 'vitest';
import { findArticle } from './findArticle';
import { libraries } from './libraries';

test.each(languages)("each article's first question finds it in %s", (language) => {
  const asked = Object.entries(libraries[language].articles).map(([id, { asks }]) => [
    id,
    asks.split('?')[0],
  ]);
  expect(asked.filter(([id, question]) => findArticle(language, question) !== id)).toEqual([]);
});

test.each([
  ['en', 'how do i cancell my subscripton', 'cancel'],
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
