import isEqual from 'fast-deep-equal';
import { getEarlierDate, toLocalDate } from '../dates.js';
import { summarizeShiftPays } from '../pay/calculateEarnings.js';
import { listShiftPays } from '../pay/shiftPay.js';
import { findById } from '../records.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { getRotationStartDate } from './expandRotation.js';
import { listStartedShifts } from './rotationQueries.js';
import { saveRotation } from './saveRotation.js';

/**
 * Returns `{ shiftCountBefore, shiftCountAfter, payDifference }` for saving the existing `rotation`
 * with `rewritePast`, or null when no started shift would change.
 */
export function calculateRewriteImpact(schedule, rotation, now) {
  const previous = findById(schedule.rotations, rotation.id);
  const rewritten = saveRotation(schedule, rotation, { now, rewritePast: true });
  const shiftsBefore = listStartedShifts(schedule, previous, now);
  const shiftsAfter = listStartedShifts(rewritten, findById(rewritten.rotations, rotation.id), now);
  if (isEqual(shiftsBefore, shiftsAfter)) return null;

  const startDate = getEarlierDate(getRotationStartDate(previous), rotation.anchor);
  const payBefore = calculateStartedPay(schedule, startDate, now);
  return {
    shiftCountBefore: shiftsBefore.length,
    shiftCountAfter: shiftsAfter.length,
    payDifference: calculateStartedPay(rewritten, startDate, now).minus(payBefore),
  };
}

/** Includes shifts outside the rotation, as their overtime depends on the rotation's hours. */
function calculateStartedPay(schedule, startDate, now) {
  const shiftPays = listShiftPays(schedule, { startDate, endDate: toLocalDate(now) });
  return summarizeShiftPays(shiftPays.filter(({ shift }) => hasStarted(shift, now))).grossPay;
}
