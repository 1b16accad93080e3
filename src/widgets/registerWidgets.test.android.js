import { createFakeStorage } from '../../dev/fakeStorage.js';
import { buildJanuaryShifts } from '../../test/builders.js';
import { publishSchedule } from '../../test/widgets/homeScreen.js';
import { listTexts } from '../../test/widgets/layoutTree.js';

const TIMELINE_KEY = 'twelves.widgetTimeline';
const shifts = buildJanuaryShifts([13, 14, 15]);

test("tomorrow's shift shows its date, which a late refresh cannot make wrong", async () => {
  const { getTree } = await publishSchedule({ shifts });

  expect(listTexts(getTree('small'))).toContain('Wed, Jan 13');
});

test('the smallest widget leaves out only the end time', async () => {
  const { getTree } = await publishSchedule({ shifts });

  expect(listTexts(getTree('minSmall'))).toEqual([
    'Day',
    'Wed, Jan 13',
    '7:00 AM',
    'Riverside ICU',
  ]);
});

test('the smallest medium widget still shows three shifts', async () => {
  const { getTree } = await publishSchedule({ shifts });

  expect(listTexts(getTree('minMedium'))).toEqual(
    expect.arrayContaining(['Wed, Jan 13', 'Thu, Jan 14', 'Fri, Jan 15']),
  );
});

test.each([
  ['missing', (storage) => storage.removeItem(TIMELINE_KEY)],
  ['not JSON', (storage) => storage.setItem(TIMELINE_KEY, '[{')],
  ['not a timeline', (storage) => storage.setItem(TIMELINE_KEY, '[{}]')],
  ['unreadable', (storage) => Object.assign(storage, { shouldFailReads: true })],
])('a refresh asks to open the app when the stored timeline is %s', async (_, corruptStorage) => {
  const storage = createFakeStorage();
  const { advanceTo, getTree } = await publishSchedule({ shifts }, { storage });
  await corruptStorage(storage);

  await advanceTo('2027-01-12T15:30');

  expect(listTexts(getTree('small'))).toContain('Open Twelves');
});
