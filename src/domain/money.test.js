import { Decimal, roundToCents } from './money.js';

test('roundToCents rounds half up', () => {
  expect(roundToCents('1.005').toString()).toBe('1.01');
});

test('roundToCents ignores division error below a half cent', () => {
  const third = new Decimal('0.025').dividedBy(3).toDecimalPlaces(24);
  expect(roundToCents(third.times(3)).toString()).toBe('0.03');
});
