import { normalizeText } from './normalizeText';

it.each([
  ['Jamón IBÉRICO', 'jamon iberico'],
  ['BŒUF', 'boeuf'],
  ['Weißbier', 'weissbier'],
  ['Đậu hũ', 'dau hu'],
  ['ＸＯ醬（辣）', 'xo醬 辣'],
  [' pot-au-feu,  l’ail! ', 'pot au feu l ail'],
  ['臺式鷄肉麪', '台式雞肉麵'],
  ['☕️', ''],
])('normalizes %p to %p', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
