import { parseAmount, parseDecimal } from './decimal';

it.each([
  ['6.8', 6.8],
  ['6,8', 6.8],
  [' ６．８ ', 6.8],
  ['6。8', 6.8],
  [',5', 0.5],
  ['0,420', 0.42],
])('parses "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ isValid: true, value });
});

it.each(['', '.', '-1', '1e3', '0x10', '1,2,3', '6 8'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toEqual({ isValid: false, reason: 'notANumber' });
});

it.each(['1,200', '1.200'])('reports the separator in "%s" as ambiguous', (text) => {
  expect(parseDecimal(text)).toEqual({ isValid: false, reason: 'ambiguousSeparator' });
});

it('rejects an amount of 0', () => {
  expect(parseAmount('0,0', 50)).toMatchObject({ isValid: false, reason: 'notANumber' });
});

it('rejects an amount above the maximum', () => {
  expect(parseAmount('50.5', 50)).toEqual({ isValid: false, reason: 'tooLarge', max: 50 });
});
