import { calculateServingPurineMg } from './food';

it('multiplies concentration, serving weight and quantity', () => {
  expect(calculateServingPurineMg(150, 120, 2)).toBe(360);
});

it('rounds once, after multiplying by the quantity', () => {
  expect(calculateServingPurineMg(4, 10, 10)).toBe(4);
});

it('rejects a quantity of 0', () => {
  expect(() => calculateServingPurineMg(150, 120, 0)).toThrow('quantity must be greater than 0');
});
