// A pay item is hourly, `{ kind, name, minutes, rate }`, or flat, with a null `rate` and an
// `amount`. A pay line is the sum of the items with one kind, name and rate, and has an `amount`.
import { sumAmounts } from '../money.js';
import { groupBy, memoizeByIdentity } from '../records.js';
import { MINUTES_PER_HOUR } from '../times.js';

/** In display order. Only "differential" and "premium" have a `name`. */
const PAY_LINE_KINDS = [
  'regular',
  'overtime',
  'doubleTime',
  'holiday',
  'night',
  'differential',
  'premium',
  'onCall',
  'paidTimeOff',
  'bonus',
  'stipend',
];

export function createHourlyItem(kind, minutes, rate, name = null) {
  return { kind, name, minutes, rate };
}

export function createFlatItem(kind, amount) {
  return { kind, name: null, minutes: 0, rate: null, amount };
}

const getRateKey = memoizeByIdentity((rate) => rate.toString());

/** Adds integer minutes before multiplying, so Decimal work grows with lines, not with shifts. */
export function mergePayItems(items) {
  const groups = groupBy(
    items,
    ({ kind, name, rate }) => `${kind}|${rate && getRateKey(rate)}|${name}`,
  );
  return [...groups.values()]
    .map(createPayLine)
    .sort(
      (first, second) => PAY_LINE_KINDS.indexOf(first.kind) - PAY_LINE_KINDS.indexOf(second.kind),
    );
}

function createPayLine(items) {
  const { kind, name, rate } = items[0];
  const minutes = items.reduce((total, item) => total + item.minutes, 0);
  const amount = rate
    ? rate.times(minutes).dividedBy(MINUTES_PER_HOUR)
    : sumAmounts(items.map((item) => item.amount));
  return { kind, name, minutes, rate, amount };
}

export function sumPayLines(lines) {
  return sumAmounts(lines.map((line) => line.amount));
}
