import { readTable } from '../../test/support/tables';
import { formatPhone, readPhone } from '../phone';

test('every usual spelling gives its number', () => {
  const rows = readTable('phones.tsv');
  expect(rows.length).toBeGreaterThan(250);
  expect(rows.map(({ typed }) => readPhone(JSON.parse(`"${typed}"`)))).toEqual(
    rows.map(({ e164 }) => ({ phone: e164 })),
  );
});

test.each([
  ['(201) 555-0123', /country code/],
  ['07400 123456', /country code/],
  ['  ', /Enter a phone number/],
  ['+1 201 555', /not a whole phone number/],
  ['+999 123456789', /not a whole phone number/],
  ['call +12015550123', /not a whole phone number/],
])('%j is refused with its cause', (typed, problem) => {
  expect(readPhone(typed).problem).toMatch(problem);
});

test('a number is shown in groups', () => {
  expect(formatPhone('+447400123456')).toBe('+44\u00a07400\u00a0123456');
});
