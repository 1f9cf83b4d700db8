import fc from 'fast-check';
import { getPurineVerdict, getVerdict, getVerdictReason, roundPurineMgPer100g } from './verdict';

function buildInput(overrides) {
  return { purineMgPer100g: 0, fructoseFlag: false, alcoholType: 'none', ...overrides };
}

describe('getVerdict', () => {
  it.each([
    [99.9, 'safe'],
    [100, 'moderate'],
    [200, 'moderate'],
    [200.1, 'high'],
  ])('rates %d mg per 100 g as %s', (purineMgPer100g, expected) => {
    expect(getVerdict(buildInput({ purineMgPer100g }))).toBe(expected);
  });

  it.each([
    ['beer', 'high'],
    ['spirits', 'high'],
    ['wine', 'moderate'],
    ['other', 'moderate'],
  ])('rates purine-free %s as %s', (alcoholType, expected) => {
    expect(getVerdict(buildInput({ alcoholType }))).toBe(expected);
  });

  it.each([
    [0, 'moderate'],
    [150, 'high'],
    [300, 'high'],
  ])('raises %d mg per 100 g with fructose to %s', (purineMgPer100g, expected) => {
    expect(getVerdict(buildInput({ purineMgPer100g, fructoseFlag: true }))).toBe(expected);
  });

  it.each([-1, NaN])('rejects a purine value of %d', (purineMgPer100g) => {
    expect(() => getVerdict(buildInput({ purineMgPer100g }))).toThrow(/purineMgPer100g/);
  });
});

describe('getVerdictReason', () => {
  it.each([
    [{ purineMgPer100g: 300, fructoseFlag: true }, 'purines'],
    [{ alcoholType: 'beer' }, 'beerOrSpirits'],
    [{ alcoholType: 'wine' }, 'otherAlcohol'],
    [{ alcoholType: 'wine', fructoseFlag: true }, 'fructose'],
  ])('explains %j with %s', (overrides, expected) => {
    expect(getVerdictReason(buildInput(overrides))).toBe(expected);
  });
});

describe('roundPurineMgPer100g', () => {
  it.each([
    [99.96, 99.9],
    [99.6, 99.6],
    [200.01, 200.1],
    [210.7, 211],
  ])('rounds %d to %d', (value, expected) => {
    expect(roundPurineMgPer100g(value)).toBe(expected);
  });

  it('never crosses a verdict threshold', () => {
    const property = fc.property(fc.integer({ min: 9_900, max: 20_100 }), (hundredths) => {
      const value = hundredths / 100;
      expect(getPurineVerdict(roundPurineMgPer100g(value))).toBe(getPurineVerdict(value));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
