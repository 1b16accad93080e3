import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** Matches the label of a day in the month grid. `monthDay` is such as "January 12". */
export function getDayLabel(monthDay) {
  return new RegExp(`^\\w+day, ${monthDay},`);
}

export function getDayCell(monthDay) {
  return screen.getByLabelText(getDayLabel(monthDay));
}

export function listBadgeColors(monthDay) {
  return within(getDayCell(monthDay))
    .queryAllByTestId('shift-badge')
    .map((badge) => StyleSheet.flatten(badge.props.style).backgroundColor);
}

function getAmountInLabel(label) {
  return screen.getByLabelText(label).props['aria-label'].split(', ').at(-1);
}

export function getWeekTotal() {
  return getAmountInLabel(/^Week · /);
}

export function getPeriodTotal() {
  return getAmountInLabel(/^(Pay|Each job's pay) period/);
}
