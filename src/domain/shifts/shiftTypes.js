export const SHIFT_TYPES = [
  'Day',
  'Night',
  'Hour12',
  'Hour8',
  'OT',
  'OnCall',
  'PaidTimeOff',
  'Cancelled',
];

export const DEFAULT_TYPE_COLORS = {
  Day: '#F9B233',
  Night: '#625BDB',
  Hour12: '#0E8074',
  Hour8: '#6CC4F5',
  OT: '#D23F31',
  OnCall: '#E79AE0',
  PaidTimeOff: '#9BD36A',
  Cancelled: '#A3A9B3',
};

/** Wall-clock length of the types that fill in their own end time. */
export const PRESET_DURATION_MINUTES = { Hour12: 720, Hour8: 480 };
