import { findMatchingAlias, matchesQuery } from './matchesQuery';

it.each([
  ['Mum’s lentil soup', 'soup lentils'],
  ['Bœuf aux carottes', 'boeuf car'],
  ['Omas Käsespätzle', 'spaetzle'],
  ['Chili (vegetarian)', 'veget'],
  ['媽媽的滷肉飯', '飯'],
])('matches %p to the query %p', (name, query) => {
  expect(matchesQuery(name, query)).toBe(true);
});

it.each(['', '.*', 'lentil stew', 'lentle'])('does not match the query %p', (query) => {
  expect(matchesQuery('Lentil soup', query)).toBe(false);
});

it.each([
  ['prawn', 'prawns'],
  ['shrimp', undefined],
  ['', undefined],
])('explains the match of %p with the alias %p', (query, expected) => {
  const food = {
    names: { en: 'Shrimp' },
    aliases: { en: ['king prawns', 'prawns', 'bay shrimp'] },
  };
  expect(findMatchingAlias(food, query, 'en')).toBe(expected);
});
