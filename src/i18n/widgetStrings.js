import { calendarStrings } from './calendarStrings.js';

export const widgetStrings = {
  empty: { title: calendarStrings.noUpcomingShifts, detail: 'Tap to add one' },
  expired: { title: 'Open Twelves', detail: 'to see your next shifts' },
  onNow: 'On now',
  endsAt: (time) => `to ${time}`,
  noLaterShifts: 'No more shifts',
};
