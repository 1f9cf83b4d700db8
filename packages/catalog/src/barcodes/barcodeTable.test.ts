import { VERDICTS } from '@gout/domain';
import fc from 'fast-check';
import { INGREDIENT_FLAGS } from '../ingredients/ingredientFlags';
import { encodeBarcodeTable, findTableProduct } from './barcodeTable';

const TEA = { code: '0012345678905', name: 'Thé 綠茶', foodIds: [], flags: [], verdict: null };

it('decodes every product as it was encoded', () => {
  const product = fc.record({
    code: fc.stringMatching(/^\d{13}$/),
    name: fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
    foodIds: fc.shuffledSubarray(['water', 'sugar', 'salt']),
    flags: fc.subarray([...INGREDIENT_FLAGS]),
    verdict: fc.constantFrom(...VERDICTS, null),
  });
  fc.assert(
    fc.property(fc.uniqueArray(product, { selector: ({ code }) => code }), (products) => {
      const table = encodeBarcodeTable(products);
      expect(products.map(({ code }) => findTableProduct(table, code))).toEqual(products);
    }),
    { seed: 1 },
  );
});

it('encodes a name as ASCII', () => {
  expect(encodeBarcodeTable([TEA]).rows[0]).toMatch(/^[ -~]+$/);
});

it('finds no product for a code that is not in the table', () => {
  expect(findTableProduct(encodeBarcodeTable([TEA]), '0000096385074')).toBeUndefined();
});
