const HOLIDAY_NAMES = {
  newYearsDay: "New Year's Day",
  martinLutherKingDay: 'Martin Luther King Jr. Day',
  presidentsDay: "Presidents' Day",
  easter: 'Easter Sunday',
  memorialDay: 'Memorial Day',
  juneteenth: 'Juneteenth',
  independenceDay: 'Independence Day',
  laborDay: 'Labor Day',
  columbusDay: "Columbus / Indigenous Peoples' Day",
  veteransDay: 'Veterans Day',
  thanksgiving: 'Thanksgiving',
  dayAfterThanksgiving: 'Day after Thanksgiving',
  christmasEve: 'Christmas Eve',
  christmas: 'Christmas Day',
  newYearsEve: "New Year's Eve",
};

export const payStrings = {
  lineNames: {
    regular: 'Regular',
    overtime: 'Overtime',
    doubleTime: 'Double time',
    holiday: 'Holiday',
    night: 'Night differential',
    onCall: 'On call',
    paidTimeOff: 'PTO',
    bonus: 'Bonus',
    stipend: 'Stipend',
  },
  /** `holiday` is a yearly holiday's key, or a date. */
  holidayName: (holiday) => HOLIDAY_NAMES[holiday] ?? 'Holiday',
  estimatedGross: 'Estimated gross',
  includesStipend: (amount) => `Includes ${amount} in stipend`,
  noPay: 'This shift earns nothing.',
  showCalculation: 'Shows how the pay adds up',
};

export function getPayLineName({ kind, name }) {
  return name ?? payStrings.lineNames[kind];
}
