import { parseAmount } from './parseAmount.js';

test.each([
  ['42.75', '42.75'],
  ['42,75', '42.75'],
  ['42,5', '42.5'],
  ['$42.75', '42.75'],
  ['42,75 €', '42.75'],
  [' 42 ', '42'],
  ['42.', '42'],
  ['.5', '0.5'],
  ['1,200', '1200'],
  ['2,494.00', '2494'],
  ['1,234,567.89', '1234567.89'],
])('parseAmount reads %j as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  '',
  '$',
  'abc',
  '-5',
  '1e3',
  '4 2',
  '1.2.3',
  '1,2345',
  '12,34,56',
  '1.200,50',
  '0,500',
  '42,',
  '0x10',
])('parseAmount rejects %j', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test("parseAmount accepts the user's own currency symbol", () => {
  expect(parseAmount('CHF 42.75', 'CHF')).toBe('42.75');
});
