import { buildJanuaryShifts, NIGHT_FIELDS } from '../../test/builders.js';
import { createHomeScreen, publishSchedule } from '../../test/widgets/homeScreen.js';
import { listColors, listNodes, listTexts } from '../../test/widgets/layoutTree.js';

const shifts = buildJanuaryShifts([15, 20], NIGHT_FIELDS);

test.each([
  ['2027-01-13T23:59', 'Fri, Jan 15'],
  ['2027-01-14T00:00', 'Tomorrow'],
  ['2027-01-15T00:00', 'Tonight'],
  ['2027-01-15T19:00', 'On now'],
  ['2027-01-16T06:59', 'On now'],
  ['2027-01-16T07:00', 'Wed, Jan 20'],
])('at %s the day reads "%s"', async (now, expectedDay) => {
  const { advanceTo, getTree } = await publishSchedule({ shifts });

  await advanceTo(now);

  expect(listTexts(getTree('small'))).toContain(expectedDay);
});

test.each(['accented', 'vibrant'])('no text is on an opaque fill in %s mode', async (mode) => {
  const { getTree } = await publishSchedule({ shifts });

  const fills = listNodes(getTree('medium', 'dark', mode))
    .flatMap((node) => node.props.modifiers ?? [])
    .filter((modifier) => modifier.$type === 'background');

  expect(listColors(fills)).toEqual(['#FFFFFF26']);
});

test('the placeholder renders without props', () => {
  expect(createHomeScreen().getTree('small').props.systemName).toBe('calendar');
});
