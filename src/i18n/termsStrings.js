import { formatCount } from './formatNumbers.js';

export const termsStrings = {
  pay: 'Pay',
  amount: 'Amount',
  paidAs: 'Paid as',
  kinds: { perHour: 'Per hour', percent: 'Percent of base' },
  percentSuffix: '% of base',
  extraPerHour: (rate) => `+${rate} an hour`,
  extraPercent: (amount) => `+${amount}%`,
  name: 'Name',
  window: 'When it applies',
  from: 'From',
  until: 'Until',
  emptyWindow: 'This is the same as the start, so no hours would count',
};

export const nightStrings = {
  title: 'Night differential',
  windowHint: 'Every paid minute in this window earns it, whatever the type of shift.',
};

export const overtimeStrings = {
  title: 'Overtime',
  ruleTitle: 'When does overtime start?',
  rules: {
    weekly40: { name: 'Over 40 hours a week', example: 'Four 12s in a week: 8 hours of overtime' },
    daily8: { name: 'Over 8 hours a day', example: 'One 12-hour shift: 4 hours of overtime' },
    daily12: { name: 'Over 12 hours a day', example: 'A 13-hour shift: 1 hour of overtime' },
    daily8Weekly40: {
      name: 'Over 8 a day or 40 a week',
      example: 'Six 8s in a week: the sixth is overtime',
    },
    daily12Weekly40: {
      name: 'Over 12 a day or 40 a week',
      example: 'Three 13s in a week: 3 hours of overtime',
    },
    daily8Biweekly80: {
      name: '8/80: over 8 a day or 80 in two weeks',
      example: 'Six 8s, then four the next week: no overtime',
    },
    california8: {
      name: 'California, 8-hour days',
      example: 'A 14-hour shift: 4 overtime, 2 double time',
    },
    california12: {
      name: 'California, 12-hour schedule',
      example: 'A 14-hour shift: 2 hours of double time',
    },
    none: { name: 'No overtime', example: 'Only OT and extra shifts pay more' },
  },
  summary: (ruleName, multiplier) => `${ruleName}, at ${multiplier}×`,
  multiplier: 'Overtime pays',
  multiplierSuffix: '× your rate',
  basisTitle: 'What is overtime paid on?',
  basisNames: { baseRate: 'Base rate only', regularRate: 'Base plus differentials' },
  basisExample: (amount, differentialName) =>
    `${amount} for an overtime hour with ${differentialName ?? 'night'} pay`,
  basisHint:
    'US federal law counts differentials and bonuses, averaged over the week. Your pay stub shows which one your employer uses.',
};

export const payPeriodStrings = {
  title: 'Pay period',
  frequency: 'How often are you paid?',
  types: {
    weekly: 'Every week',
    biweekly: 'Every two weeks',
    semimonthly: 'Twice a month',
    monthly: 'Every month',
  },
  anchor: 'First day of any pay period',
  currentPeriod: (range) => `The current period is ${range}.`,
  paydayOffset: 'Payday',
  paydayOffsetSuffix: 'days after the period ends',
  paydayPlaceholder: 'Not set',
  paydayHint: 'Optional. Paydays are marked on your calendar.',
  paydayExample: (date) => `The current period pays on ${date}.`,
  workweek: 'Workweek starts on',
  workweekHint: 'Weekly overtime is counted from this day.',
  appliesToAllDates: 'These settings apply to all dates, past and future.',
};

export const differentialStrings = {
  title: 'Weekends and evenings',
  editTitle: 'Differential',
  hint: 'Differentials add to each other and to night pay.',
  addTitle: 'Add a differential',
  presetNames: { weekend: 'Weekend', longWeekend: 'Weekend', evening: 'Evening' },
  presetTitles: {
    weekend: 'Weekend',
    longWeekend: 'Weekend from Friday night',
    evening: 'Evening',
  },
  repeats: 'Repeats',
  daily: 'Every day',
  weekly: 'Once a week',
  fromDay: 'Starts on',
  untilDay: 'Ends on',
  remove: 'Remove this differential',
};

export const premiumStrings = {
  title: 'Charge, preceptor, float',
  hint: 'Extra hourly pay for a role. Turn it on for a shift when you add or edit that shift.',
  presetNames: ['Charge', 'Preceptor', 'Float'],
  other: 'Other',
  addTitle: 'Add a role',
  add: (name) => `Add ${name}`,
  rate: 'Extra an hour',
  remove: (name) => `Remove ${name || 'this role'}`,
};

export const holidayStrings = {
  title: 'Holidays',
  summary: (count, multiplier) => `${formatCount(count, 'day')} at ${multiplier}×`,
  multiplier: 'Holidays pay',
  multiplierHint: 'For hours worked from midnight to midnight on the actual date.',
  yearly: 'Every year',
  selectCommon: 'Select the usual six',
  customDates: 'Other dates',
  addDate: 'Add a date',
  removeDate: (date) => `Remove ${date}`,
};

export const stipendStrings = {
  title: 'Travel stipend',
  amount: 'Weekly stipend',
  suffix: 'a week',
  summary: (amount) => `${amount} a week`,
  hint: 'Housing and meals, added once in each workweek in which you work a shift here.',
};

export const payHistoryStrings = {
  title: 'Pay history',
  summary: (count, date) => `${formatCount(count, 'change')}, the latest on ${date}`,
  latestTermsHint: (date) => `This rate and the pay below apply from ${date}.`,
  fromDate: (date) => `From ${date}`,
  untilDate: (date) => `Until ${date}`,
  allDates: 'All dates',
  latest: 'Latest',
  earlier: 'Earlier',
  removeLatest: 'Remove this change',
  earlierTitle: 'Earlier pay',
  lastDay: 'Last day of this pay',
  lastDayTooEarly: (date) => `Choose ${date} or later`,
  lastDayTooLate: (date) => `Choose a day before ${date}`,
  removeEarlier: 'Remove this earlier pay',
  removeEarlierHint: 'Shifts on these dates would then use the pay that came next.',
  effectiveTitle: 'From which date?',
  effectiveIntro: 'You changed the pay at a workplace where you have already worked.',
  scopeNames: {
    fromDate: 'From a date',
    sinceLastChange: 'Since the last change',
    allShifts: 'All shifts',
  },
  fromDateHint: 'A raise or a new contract. Earlier shifts keep their pay.',
  sinceLastChangeHint: (date) => `To correct the pay that starts on ${date}.`,
  allShiftsHint:
    "You've always had this pay, or you're fixing a mistake. Past earnings change too.",
  replacesLaterPay: (date) => `What you changed also replaces what you had set from ${date}.`,
  effectiveDate: 'First day of the new pay',
};
