import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { createSampleData } from '../../dev/samples/sampleData.js';
import { getDayLabel } from '../../test/calendarQueries.js';
import { renderApp } from '../../test/renderApp.js';
import { press } from '../../test/userActions.js';

const WORKPLACE_EDITOR = ['Settings', /^Workplaces/, /^Riverside ICU/];
const TERM_ROWS = [
  /^Night differential/,
  /^Overtime,/,
  /^Charge, preceptor/,
  /^Holidays/,
  /^Travel stipend/,
  /^Pay period/,
  /^Pay history/,
  /^Shift colors/,
];

/** Returns the props of each visible pressable or text input that lacks a role or a label. */
function listUnlabelledControls() {
  return screen.root
    .findAll((node) => typeof node.type === 'string')
    .filter(({ type, props }) => type === 'TextInput' || (props.onClick && props.accessible))
    .filter(({ type, props }) => {
      const hasRole = type === 'TextInput' || props.role || props.accessibilityRole;
      return !hasRole || !(props['aria-label'] || props.accessibilityLabel);
    })
    .filter((node) => !isHiddenFromAccessibility(node))
    .map(({ props: { children, ...props } }) => props);
}

test.each([
  ['the calendar', ['January 2027', 'Close', 'Quick add', getDayLabel('January 12')]],
  ['shifts', [getDayLabel('January 15'), 'Add shift', 'Add a bonus', 'On-Call', 'Save shift']],
  ['rotations', ['Rotations', 'New rotation', 'Build my own pattern', /^Days and nights/]],
  [
    'earnings',
    ['Earnings', 'Year', 'Pay period', /^Riverside ICU, Jan/, 'Check against my pay stub'],
  ],
  ['settings', ['Settings', /^Export PDF/, 'Back', /^Import a schedule/, 'Close', /^Currency/]],
  ['pay terms', [...WORKPLACE_EDITOR, ...TERM_ROWS.flatMap((row) => [row, 'Back'])]],
  ['differentials', [...WORKPLACE_EDITOR, /^Weekends and evenings/, /^Weekend, \+/]],
])('every control on the way through %s has a role and a label', async (_, labels) => {
  await renderApp(createSampleData('typical', '2027-01-12').schedule);

  for (const label of labels) {
    await press(label);
    expect(listUnlabelledControls()).toEqual([]);
  }
});
