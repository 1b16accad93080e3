import { formatCompactAmount, formatCurrency, formatHours, formatRate } from './formatNumbers.js';

test.each([
  ['0', '$', '$0.00'],
  ['1234567.895', '$', '$1,234,567.90'],
  ['-0.004', '$', '$0.00'],
  ['-12.5', '€', '−€12.50'],
  ['42', 'kr', 'kr\u00A042.00'],
])('formatCurrency(%s, %s) is %s', (amount, currency, expected) => {
  expect(formatCurrency(amount, currency)).toBe(expected);
});

test.each([
  ['52', '$52.00'],
  ['64.125', '$64.125'],
  ['77.083333', '$77.0833'],
])('formatRate(%s) is %s', (rate, expected) => {
  expect(formatRate(rate, '$')).toBe(expected);
});

test.each([
  ['940.4', '940'],
  ['999.5', '1.0k'],
  ['128400', '128k'],
  ['999500', '1.0M'],
])('formatCompactAmount(%s) is %s', (amount, expected) => {
  expect(formatCompactAmount(amount)).toBe(expected);
});

test.each([
  [690, '11.5 h'],
  [700, '11.67 h'],
  [124800, '2,080 h'],
])('formatHours(%i) is %s', (minutes, expected) => {
  expect(formatHours(minutes)).toBe(expected);
});
