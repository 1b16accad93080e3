import { resolvePayTerms } from './payTerms.js';

/**
 * Returns what one overtime hour pays under each `otBasis`, in a week worked wholly within the
 * first differential of `terms`: `{ differentialName, rates: { baseRate, regularRate } }`.
 * `differentialName` is null for night pay. Returns null when `terms` has no differential.
 */
export function calculateOvertimeExample(terms) {
  const { baseRate, multipliers, differentials } = resolvePayTerms(terms);
  const differential = differentials.find(({ rate }) => !rate.isZero());
  if (!differential) return null;

  return {
    differentialName: differential.name,
    rates: {
      baseRate: baseRate.times(multipliers.overtime).plus(differential.rate),
      regularRate: baseRate.plus(differential.rate).times(multipliers.overtime),
    },
  };
}
