import * as fc from 'fast-check';
import {
  amountArbitrary,
  dateArbitrary,
  GENERATED_RANGE,
  workplaceArbitrary,
} from '../../../test/arbitraries.js';
import { buildWorkplace } from '../../../test/builders.js';
import { listDates } from '../dates.js';
import { getStoredTerms } from '../pay/payTerms.js';
import { haveDifferentTerms } from './termEdits.js';
import { applyTermsChange } from './termsHistory.js';

function changeTerms(workplace, fields, effectiveDate) {
  return applyTermsChange(workplace, { ...workplace, ...fields }, effectiveDate);
}

function buildRaisedWorkplace() {
  return changeTerms(buildWorkplace(), { baseRate: '52' }, '2027-03-01');
}

test('a change affects only the edited term, and only from its date', () => {
  fc.assert(
    fc.property(
      workplaceArbitrary,
      amountArbitrary,
      dateArbitrary,
      (workplace, baseRate, effectiveDate) => {
        fc.pre(baseRate !== workplace.baseRate);
        const changed = changeTerms(workplace, { baseRate }, effectiveDate);
        for (const date of listDates(GENERATED_RANGE)) {
          const expectedTerms = {
            ...getStoredTerms(workplace, date),
            ...(date >= effectiveDate && { baseRate }),
          };
          expect(haveDifferentTerms(getStoredTerms(changed, date), expectedTerms)).toBe(false);
        }
      },
    ),
  );
});

test('correcting a raise from the same date adds no entry', () => {
  const { previousTerms } = changeTerms(buildRaisedWorkplace(), { baseRate: '53' }, '2027-03-01');
  expect(previousTerms).toMatchObject([{ effectiveEndDate: '2027-02-28', baseRate: '50' }]);
});

test('a change to all shifts keeps the history of other terms', () => {
  const { previousTerms } = changeTerms(buildRaisedWorkplace(), { nightDiff: '5' }, null);
  expect(previousTerms).toMatchObject([{ baseRate: '50', nightDiff: '5' }]);
});

test('a change to all shifts drops an entry that no longer differs', () => {
  expect(changeTerms(buildRaisedWorkplace(), { baseRate: '55' }, null).previousTerms).toEqual([]);
});

test('a corrected percentage reaches earlier terms as a percentage', () => {
  const hourly = buildWorkplace({ nightDiff: '5' });
  const percent = changeTerms(hourly, { nightDiffKind: 'percent', nightDiff: '15' }, '2027-03-01');
  const corrected = changeTerms(percent, { nightDiff: '20' }, null);
  expect(getStoredTerms(corrected, '2027-01-04')).toMatchObject({
    nightDiffKind: 'percent',
    nightDiff: '20',
  });
});

test('a backdated premium leaves the history of another premium alone', () => {
  const charge = { id: 'charge', name: 'Charge', hourlyRate: '2' };
  const raisedCharge = { ...charge, hourlyRate: '3' };
  const float = { id: 'float', name: 'Float', hourlyRate: '5' };
  const raised = changeTerms(
    buildWorkplace({ premiums: [charge] }),
    { premiums: [raisedCharge] },
    '2027-03-01',
  );

  const changed = changeTerms(raised, { premiums: [raisedCharge, float] }, '2027-01-01');

  expect(getStoredTerms(changed, '2027-01-04').premiums).toEqual([charge, float]);
});

test('a backdated holiday does not backdate another holiday', () => {
  const withEaster = changeTerms(buildWorkplace(), { holidays: ['easter'] }, '2027-03-01');
  const changed = changeTerms(withEaster, { holidays: ['christmas', 'easter'] }, null);
  expect(getStoredTerms(changed, '2027-01-04').holidays).toEqual(['christmas']);
});
