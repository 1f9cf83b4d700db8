import { cleanOcrText } from './cleanOcrText';

it('joins a word that is hyphenated at a line end', () => {
  expect(cleanOcrText('Hefe-\nextrakt, FRUC- \nTOSE')).toBe('Hefeextrakt, FRUCTOSE');
});

it('keeps the hyphen of a compound that wraps', () => {
  expect(cleanOcrText('Glukose-\nFruktose-Sirup')).toBe('Glukose-Fruktose-Sirup');
});

it('removes spaces and line breaks between Chinese characters', () => {
  expect(cleanOcrText('白 砂糖 ， 酵母 抽\n提 物')).toBe('白砂糖，酵母抽提物');
});

it('keeps one line break between Latin lines', () => {
  expect(cleanOcrText('INGREDIENTS\n\nWheat flour\n')).toBe('INGREDIENTS\nWheat flour');
});

it('removes the frame around a text', () => {
  expect(cleanOcrText('| yeast |\n| extract |')).toBe('yeast\nextract');
});
