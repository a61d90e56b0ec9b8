import { readBarcode } from '../barcodes';

test.each([
  ['012345678905', '0012345678905'],
  ['0012345678905', '0012345678905'],
  ['00012345678905', '0012345678905'],
  ['12345678905', '0012345678905'],
  [' 2 000000-900018', '2000000900018'],
  ['96385074', '0000096385074'],
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('%j is %s', (typed, stored) => {
  expect(readBarcode(typed).codes[0]).toBe(stored);
});

test('eight digits that are valid both ways give both codes', () => {
  expect(readBarcode('01234565').codes).toEqual(['0012345000065', '0000001234565']);
});

test.each([
  ['012345678906', /check digit/],
  ['12345', /8, 12 or 13 digits/],
  ['3.35E+12', /8, 12 or 13 digits/],
])('%j is refused with its cause', (typed, problem) => {
  expect(readBarcode(typed).problem).toMatch(problem);
});
