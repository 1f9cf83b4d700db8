import { normalizeText } from './normalizeText';

it.each([
  ['Jamón IBÉRICO', 'jamon iberico'],
  ['BŒUF', 'boeuf'],
  ['Weißbier', 'weissbier'],
  ['Đậu hũ', 'dau hu'],
  ['ＸＯ醬（辣）', 'xo醬 辣'],
  [' pot-au-feu,  l’ail! ', 'pot au feu l ail'],
  ['☕️', ''],
])('normalizes %p to %p', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
