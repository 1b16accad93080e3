// The pay rules, read literally and applied one minute at a time in floating point. It shares no
// pay code with the engine, which works on intervals. Holidays must be given as dates.
const MINUTE = 60_000;
const DAY = 1440;

const THRESHOLD_HOURS = {
  weekly40: { week: 40 },
  daily8: { day: 8 },
  daily12: { day: 12 },
  daily8Weekly40: { day: 8, week: 40 },
  daily12Weekly40: { day: 12, week: 40 },
  daily8Biweekly80: { day: 8, fortnight: 80 },
  california8: { day: 8, week: 40, doubleTime: 12 },
  california12: { week: 40, doubleTime: 12 },
  none: {},
};

const toDayNumber = (date) => Date.parse(date.slice(0, 10)) / MINUTE / DAY;
const toWallMinute = (timestamp) => Date.parse(`${timestamp.slice(0, 19)}Z`) / MINUTE;
const sumValues = (values) => values.reduce((total, value) => total + value, 0);

/** Where the two offsets differ, the device's time zone gives each minute's wall clock. */
function listPaidWallMinutes({ start, end, breakMin }) {
  const duration = (Date.parse(end) - Date.parse(start)) / MINUTE;
  const hasClockChange = toWallMinute(end) - toWallMinute(start) !== duration;
  const minutes = Array.from({ length: duration }, (_, index) => {
    if (!hasClockChange) return toWallMinute(start) + index;
    const instant = new Date(Date.parse(start) + index * MINUTE);
    return instant / MINUTE - instant.getTimezoneOffset();
  });
  minutes.splice(Math.floor((duration - breakMin) / 2), breakMin);
  return minutes;
}

function createWindowTest({ startWeekday = null, startTime, endWeekday = null, endTime }) {
  const toPosition = (weekday, time) =>
    weekday * DAY + time.slice(0, 2) * 60 + Number(time.slice(3));
  const [start, end] = [toPosition(startWeekday, startTime), toPosition(endWeekday, endTime)];
  return function isInWindow(minute) {
    const position = startWeekday === null ? minute % DAY : (minute + 4 * DAY) % (7 * DAY);
    return start <= end ? position >= start && position < end : position >= start || position < end;
  };
}

/** Base pay, differentials, premiums and bonus of a worked shift, or the pay of any other. */
function calculateStraightPay({ shift, terms, minutes }) {
  const hours = minutes.length / 60;
  if (shift.type === 'OnCall') return hours * shift.onCallRate;
  if (shift.type === 'PaidTimeOff') return hours * terms.baseRate;

  const night = {
    kind: terms.nightDiffKind,
    amount: terms.nightDiff,
    startTime: terms.nightStart,
    endTime: terms.nightEnd,
  };
  const differentialPay = [night, ...terms.differentials].map((differential) => {
    const rate = differential.amount * (differential.kind === 'percent' ? terms.baseRate / 100 : 1);
    return (rate * minutes.filter(createWindowTest(differential)).length) / 60;
  });
  const premiumPay = terms.premiums
    .filter(({ id }) => shift.premiumIds.includes(id))
    .map(({ hourlyRate }) => hours * hourlyRate);
  return sumValues([
    hours * terms.baseRate,
    ...differentialPay,
    ...premiumPay,
    Number(shift.bonus),
  ]);
}

function createRow(workplace, shift) {
  const getTerms = (day) =>
    workplace.previousTerms.find((terms) => toDayNumber(terms.effectiveEndDate) >= day) ??
    workplace;
  const day = toDayNumber(shift.start);
  const anchorDay = toDayNumber(workplace.periodAnchor);
  const week = day - ((day + 4 - (workplace.workweekStartWeekday ?? (anchorDay + 4) % 7)) % 7);
  return {
    shift,
    day,
    week,
    fortnight: Math.floor((day - anchorDay) / 14),
    terms: getTerms(day),
    weekTerms: getTerms(week),
    isWorked: shift.type !== 'OnCall' && shift.type !== 'PaidTimeOff',
    minutes: listPaidWallMinutes(shift),
  };
}

function calculateOvertimeBasis(row, rows) {
  if (row.weekTerms.otBasis === 'baseRate') return Number(row.terms.baseRate);
  const scope = row.weekTerms.otRule === 'daily8Biweekly80' ? 'fortnight' : 'week';
  const scopeRows = rows.filter(
    (other) => other[scope] === row[scope] && other.shift.type !== 'PaidTimeOff',
  );
  const workedMinutes = sumValues(
    scopeRows.map((other) => (other.isWorked ? other.minutes.length : 0)),
  );
  return (sumValues(scopeRows.map(calculateStraightPay)) * 60) / workedMinutes;
}

/** The (multiplier − 1) × basis part of a worked shift. Updates `counts`, minutes by scope. */
function calculateMultiplierPay(row, rows, counts) {
  const { shift, terms, weekTerms } = row;
  const workedDays = new Set(
    rows.filter((other) => other.isWorked && other.week === row.week).map(({ day }) => day),
  );
  const isSeventhDay =
    weekTerms.otRule === 'california8' && workedDays.size === 7 && row.day === row.week + 6;
  const thresholds = isSeventhDay ? { day: 0, doubleTime: 8 } : THRESHOLD_HOURS[weekTerms.otRule];
  const keys = {
    day: `day${row.day}`,
    week: `week${row.week}`,
    fortnight: `fortnight${row.fortnight}`,
    doubleTime: `worked${row.day}`,
  };
  const isPastThreshold = (scope) => (counts[keys[scope]] ?? 0) >= thresholds[scope] * 60;
  const countMinute = (scope) => (counts[keys[scope]] = (counts[keys[scope]] ?? 0) + 1);
  const overtimeScopes = ['day', 'week', 'fortnight'];
  const overtimeBasis = calculateOvertimeBasis(row, rows);
  const holidayDays = terms.holidays.map(toDayNumber);

  let pay = 0;
  for (const minute of row.minutes) {
    const isOvertime = shift.isExtra || shift.type === 'OT' || overtimeScopes.some(isPastThreshold);
    const [category] = [
      isPastThreshold('doubleTime') && { multiplier: 2, basis: overtimeBasis },
      isOvertime && { multiplier: terms.otMultiplier, basis: overtimeBasis },
      holidayDays.includes(Math.floor(minute / DAY)) && {
        multiplier: terms.holidayMultiplier,
        basis: terms.baseRate,
      },
    ]
      .filter(Boolean)
      .sort((first, second) => second.multiplier - first.multiplier);
    countMinute('doubleTime');
    if (category) pay += ((category.multiplier - 1) * category.basis) / 60;
    else overtimeScopes.forEach(countMinute);
  }
  return pay;
}

/** Returns the gross, as a number, of `sortedShifts` at `workplace`. */
export function calculateReferenceGross(workplace, sortedShifts) {
  const rows = sortedShifts
    .filter((shift) => shift.status !== 'cancelled' && shift.type !== 'Cancelled')
    .map((shift) => createRow(workplace, shift));
  const workedRows = rows.filter((row) => row.isWorked);
  const stipendRows = workedRows.filter(
    (row) => row === workedRows.find(({ week }) => week === row.week),
  );
  const counts = {};
  return sumValues([
    ...rows.map(calculateStraightPay),
    ...workedRows.map((row) => calculateMultiplierPay(row, rows, counts)),
    ...stipendRows.map((row) => Number(row.terms.weeklyStipend)),
  ]);
}
