/** The iCalendar UID of an exported shift. Import recognizes the app's own events by it. */
export function getEventUid(shift) {
  return `${shift.id}@twelves`;
}
