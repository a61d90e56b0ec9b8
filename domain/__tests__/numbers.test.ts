import { totalPrice } from '../money';
import { readCount, readPrice, readSize } from '../numbers';

test.each([
  ['89.50', 89.5],
  ['89,5', 89.5],
  ['$1,250.00', 1250],
  ['1.250,00 €', 1250],
  ['1\u00a0250,00', 1250],
  ["CHF 1'250.00", 1250],
  ['₹1,25,000.00', 125000],
  ['1.250.000', 1250000],
  ['89,-', 89],
  ['1.25E+03', 1250],
  ['kr. 449', 449],
  ['٨٩٫٥٠', 89.5],
  ['0.125', 0.125],
])('the price %j is %d', (typed, value) => {
  expect(readPrice(typed)).toEqual({ value });
});

test.each([
  ['1,250', /1250 or 1.25/],
  ['1.250', /1250 or 1.25/],
  ['-5', /negative/],
  ['(5.00)', /negative/],
  ['ask us', /number/],
  ['12k', /number/],
  ['1,2,3', /number/],
])('the price %j is refused with its cause', (typed, problem) => {
  expect(readPrice(typed).problem).toMatch(problem);
});

test.each([
  ['50', 50],
  ['30 ML', 30],
  ['7,5ml', 8],
  ['10 cl', 100],
  ['3.4 fl oz / 100 ml', 100],
  ['100 g', undefined],
  ['3.4 fl oz', 100],
  ['1.6oz', 50],
  ['16 oz', 473],
])('the size %j is %j ml', (typed, value) => {
  expect(readSize(typed).value).toBe(value);
});

test('a count may carry its unit', () => {
  expect(readCount('12 pcs')).toEqual({ value: 12 });
});

test('totals are exact to the cent', () => {
  expect(totalPrice('19.99', 3)).toBe('59.97');
  expect(totalPrice('1.15', 3)).toBe('3.45');
});
