export const payStubStrings = {
  check: 'Check against my pay stub',
  title: 'Pay stub',
  save: 'Save pay stub',
  remove: 'Remove this pay stub',
  removed: 'Pay stub removed',
  estimate: 'Twelves estimates',
  amountsTitle: 'From your pay stub',
  gross: 'Gross pay',
  net: 'Net pay',
  netHint: 'Net is optional. With it, Twelves estimates your take-home pay.',
  stipendHint: 'Include your stipend in both amounts.',
  netTooLarge: "Net pay can't be more than gross",
  hoursTitle: 'Hours on the stub',
  optional: 'Optional',
  hoursUnit: 'h',
  moreHours: 'Other kinds of hours',
  hourLabels: {
    regular: 'Regular hours',
    overtime: 'Overtime hours',
    doubleTime: 'Double-time hours',
    holiday: 'Holiday hours',
    night: 'Night hours',
    onCall: 'On-call hours',
    paidTimeOff: 'PTO hours',
  },
  logged: (hours) => `You logged ${hours}`,
  match: 'Matches your pay stub',
  onlyHoursDiffer: 'Gross matches, but hours differ',
  stubIsLess: (amount) => `Your stub is ${amount} less`,
  stubIsMore: (amount) => `Your stub is ${amount} more`,
  hourDifference: (label, stubHours, loggedHours) =>
    `${label}: ${stubHours} on the stub, ${loggedHours} logged`,
  missingLineHint: (name) => `That is exactly your "${name}" line. Is it on the stub?`,
  enterHoursHint: 'Enter the hours on the stub to see where it differs.',
  hoursMatchHint: 'The hours you entered match, so check the rates and any bonus.',
};

/** One line for the result of `comparePayStub`. */
export function describeComparison({ isMatch, grossDifference }, formatCurrency) {
  if (isMatch) return payStubStrings.match;
  if (grossDifference.isZero()) return payStubStrings.onlyHoursDiffer;
  const amount = formatCurrency(grossDifference.abs());
  return grossDifference.isNegative()
    ? payStubStrings.stubIsLess(amount)
    : payStubStrings.stubIsMore(amount);
}
