/** Material Community icon names by shift type. */
export const SHIFT_ICONS = {
  Day: 'white-balance-sunny',
  Night: 'moon-waning-crescent',
  Hour12: 'clock',
  Hour8: 'clock-time-eight',
  OT: 'lightning-bolt',
  OnCall: 'phone',
  PaidTimeOff: 'palm-tree',
  Cancelled: 'cancel',
};

/** Icon names and theme colour roles by kind of day marker. */
export const MARKER_ICONS = {
  holiday: { name: 'star', color: 'overtime' },
  payday: { name: 'cash', color: 'positive' },
};
