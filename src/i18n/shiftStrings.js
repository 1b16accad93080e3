import { isCancelled } from '../domain/shifts/shiftStatus.js';
import { getLocalTiming } from '../domain/shifts/shiftTiming.js';
import { commonStrings } from './commonStrings.js';
import { formatCount, formatHours } from './formatNumbers.js';
import { joinSpoken } from './formatText.js';
import { formatShortTime } from './formatTimes.js';

export const shiftStrings = {
  typeNames: {
    Day: 'Day',
    Night: 'Night',
    Hour12: '12-Hour',
    Hour8: '8-Hour',
    OT: 'OT',
    OnCall: 'On-Call',
    PaidTimeOff: 'PTO',
    Cancelled: 'Cancelled',
  },
  typeBadges: {
    Day: 'D',
    Night: 'N',
    Hour12: '12',
    Hour8: '8',
    OT: 'OT',
    OnCall: 'OC',
    PaidTimeOff: 'PTO',
    Cancelled: 'CX',
  },
  statuses: { scheduled: 'Scheduled', worked: 'Worked', cancelled: 'Cancelled' },
  addShift: 'Add shift',
  shiftCount: (count) => formatCount(count, 'shift'),
  shiftType: 'Shift type',
  starts: 'Starts',
  ends: 'Ends',
  unpaidBreak: 'Unpaid break',
  breakLength: (minutes) => `${minutes} min break`,
  minutesUnit: 'min',
  perHour: 'an hour',
  onCallRate: 'On-call rate',
  onCallRateHint: 'Leave this empty if on-call time is unpaid.',
  breakTooLong: 'The break must be shorter than the shift',
  paidTime: (type, minutes) => `${formatHours(minutes)} ${type === 'OnCall' ? 'on call' : 'paid'}`,
  fullDay: '24-hour shift',
  fullDayHint: 'Ends at the same time the next day',
  equalTimes: 'Same as the start. Change it, or turn on "24-hour shift".',
  overlapTitle: 'Saved, but it overlaps another shift',
};

/** `workplace` is undefined when it was lost to corruption. */
export function getWorkplaceName(workplace) {
  return workplace?.name ?? commonStrings.lostWorkplace;
}

export function getShiftTitle(shift) {
  return shift.customName || shiftStrings.typeNames[shift.type];
}

/** "Night, 7 PM to 7:30 AM, Riverside ICU" */
export function describeShift(shift, workplace, uses24HourClock) {
  const { startTime, endTime } = getLocalTiming(shift);
  return joinSpoken(
    shiftStrings.typeNames[shift.type],
    shift.customName,
    `${formatShortTime(startTime, uses24HourClock)} to ${formatShortTime(endTime, uses24HourClock)}`,
    getWorkplaceName(workplace),
    isCancelled(shift) && shift.type !== 'Cancelled' && 'cancelled',
  );
}
