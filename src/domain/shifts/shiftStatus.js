export function isCancelled(shift) {
  return shift.status === 'cancelled' || shift.type === 'Cancelled';
}

/** Whether the shift requires the user's time: it is neither cancelled nor paid time off. */
export function isOnDuty(shift) {
  return !isCancelled(shift) && shift.type !== 'PaidTimeOff';
}

/** Whether the pay rules count the shift as hours worked, be it past or future. */
export function countsAsHoursWorked(shift) {
  return isOnDuty(shift) && shift.type !== 'OnCall';
}

/** `now` is in epoch milliseconds. */
export function hasStarted(shift, now) {
  return Date.parse(shift.start) <= now;
}

export function hasEnded(shift, now) {
  return Date.parse(shift.end) <= now;
}

/** Returns "cancelled", "worked" or "scheduled". "Worked" is derived and never stored. */
export function getShiftStatus(shift, now) {
  if (isCancelled(shift)) return 'cancelled';
  return hasEnded(shift, now) ? 'worked' : 'scheduled';
}
