import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeStorage } from '../../dev/fakeStorage.js';
import { buildClinic, buildShift, buildWorkplace } from '../../test/builders.js';
import { getDayCell, getDayLabel } from '../../test/calendarQueries.js';
import { receiveLink, resumeApp } from '../../test/deviceEvents.js';
import { renderApp } from '../../test/renderApp.js';
import { fillField, press } from '../../test/userActions.js';

const DAY_LINK = 'twelves://day/2027-03-18';

function launchWithLink(url, options) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return renderApp(options);
}

function queryDaySheet() {
  return screen.queryByRole('heading', { name: 'Thursday, March 18' });
}

test('a cold start opens the Day Sheet', async () => {
  await launchWithLink(DAY_LINK);

  expect(queryDaySheet()).toBeOnTheScreen();
});

test('the calendar under the sheet has that month and day selected', async () => {
  await launchWithLink(DAY_LINK);

  await press('Close');

  expect(getDayCell('March 18')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Week · Mar 14–20/)).toBeOnTheScreen();
});

test('every warm start opens the Day Sheet over the Calendar tab', async () => {
  await renderApp();

  for (const labels of [['Earnings'], ['Settings', /^Workplaces/]]) {
    await press(...labels);
    await receiveLink(DAY_LINK);
    expect(queryDaySheet()).toBeOnTheScreen();

    await press('Close');
    expect(getDayCell('March 18')).toBeOnTheScreen();
  }
});

test('a link replaces the sheet of another day', async () => {
  await renderApp();
  await press(getDayLabel('January 14'));

  await receiveLink(DAY_LINK);
  await press('Close');

  expect(screen.queryByLabelText('Close')).toBeNull();
});

test('a link clears a filter that would hide the shift', async () => {
  await renderApp({
    workplaces: [buildWorkplace(), buildClinic()],
    shifts: [buildShift({ date: '2027-03-18' })],
  });
  await press('Oak Clinic');

  await receiveLink(DAY_LINK);

  expect(screen.getByText('7:00 AM – 7:00 PM')).toBeOnTheScreen();
});

test('the resume that follows a link on a later day keeps its month', async () => {
  await renderApp();
  jest.setSystemTime(new Date('2027-01-20T09:00'));

  await receiveLink(DAY_LINK);
  await resumeApp();
  await press('Close');

  expect(getDayCell('March 18')).toBeOnTheScreen();
});

test('a malformed link opens the Calendar', async () => {
  await renderApp();
  await press('Settings');

  await receiveLink('twelves://day/2027-02-30');

  expect(getDayCell('January 12')).toBeOnTheScreen();
});

test("a development server's URL changes nothing", async () => {
  await renderApp();
  await press('Settings');

  await receiveLink('exp://localhost:8081');

  expect(screen.getByLabelText(/^Workplaces/)).toBeOnTheScreen();
});

test('a link on first launch leaves the welcome screen open', async () => {
  await launchWithLink(DAY_LINK, { services: { storage: createFakeStorage() } });

  expect(screen.getByLabelText('Get started')).toBeOnTheScreen();
});

describe.each([
  ['shift', ['Add shift'], 'Unpaid break'],
  ['workplace', ['Settings', /^Workplaces/, /^Riverside ICU/], 'Base rate'],
])('a link over an edited %s form', (_, labels, fieldLabel) => {
  beforeEach(async () => {
    await renderApp();
    await press(...labels);
    await fillField(fieldLabel, '45');
    await receiveLink(DAY_LINK);
  });

  test('keeps the input after "Keep editing"', async () => {
    await press('Keep editing');

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('45');
  });

  test('opens the Day Sheet after "Discard"', async () => {
    await press('Discard');

    expect(queryDaySheet()).toBeOnTheScreen();
  });
});

test('a link closes an open picker, which would cover the Day Sheet', async () => {
  await renderApp();
  await press('January 2027');

  await receiveLink(DAY_LINK);

  expect(queryDaySheet()).toBeOnTheScreen();
});
