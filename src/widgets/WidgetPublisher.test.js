import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildJanuaryShifts } from '../../test/builders.js';
import { getDayLabel } from '../../test/calendarQueries.js';
import { resumeApp } from '../../test/deviceEvents.js';
import { flushUpdates } from '../../test/flushUpdates.js';
import { renderApp } from '../../test/renderApp.js';
import { pickValue, press } from '../../test/userActions.js';
import { createHomeScreen } from '../../test/widgets/homeScreen.js';
import { listTexts } from '../../test/widgets/layoutTree.js';
import { getLocalStartDate } from '../domain/shifts/shiftTiming.js';

const shifts = buildJanuaryShifts([14, 15]);

function listDates(snapshot) {
  return snapshot.next.map(getLocalStartDate);
}

/** Deletes the first shift, and returns the fake bridge before any timer has fired. */
async function deleteWithoutTimers() {
  const { widgetBridge } = await renderApp({ shifts });
  await press(getDayLabel('January 14'));
  await act(async () => fireEvent.press(screen.getByLabelText('Delete')));
  return widgetBridge;
}

test('check 9: the widget shows the edited start time of the next shift', async () => {
  const { widgetBridge, getTree } = createHomeScreen();
  await renderApp({ shifts, services: { widgetBridge } });
  expect(listTexts(getTree('small'))).toContain('7:00 AM');

  await press(getDayLabel('January 14'), 'Edit');
  await pickValue(/^Starts/, '08:30');
  await press('Save shift');

  expect(listTexts(getTree('small'))).toContain('8:30 AM');
  expect(listTexts(getTree('medium'))).toContain('8:30 AM');
});

test('publishes at launch', async () => {
  const { widgetBridge } = await renderApp({ shifts });

  expect(listDates(widgetBridge.snapshot)).toEqual(['2027-01-14', '2027-01-15']);
});

test('publishes on resume', async () => {
  const { widgetBridge } = await renderApp({ shifts });

  await resumeApp('2027-01-14T20:00:00-05:00');

  expect(listDates(widgetBridge.snapshot)).toEqual(['2027-01-15']);
});

test('publishes a delete only after the screen has shown it', async () => {
  const widgetBridge = await deleteWithoutTimers();
  expect(screen.queryByLabelText('Delete')).toBeNull();
  expect(widgetBridge.snapshot.next).toHaveLength(2);

  await flushUpdates();

  expect(listDates(widgetBridge.snapshot)).toEqual(['2027-01-15']);
});

test('publishes without delay when the user leaves the app', async () => {
  const widgetBridge = await deleteWithoutTimers();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  await act(async () => handleAppStateChange('background'));

  expect(listDates(widgetBridge.snapshot)).toEqual(['2027-01-15']);
});

test('a failed publish shows no error', async () => {
  const publish = jest.fn().mockRejectedValue(new Error('Native failure'));
  await renderApp({ shifts, services: { widgetBridge: { publish } } });

  await press(getDayLabel('January 14'), 'Delete');

  expect(publish).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/Couldn't save/)).toBeNull();
});

test('a failed publish is retried at the next save', async () => {
  const { widgetBridge, getTree } = createHomeScreen();
  jest.spyOn(widgetBridge, 'publish').mockRejectedValueOnce(new Error('Native failure'));
  await renderApp({ shifts, services: { widgetBridge } });

  await press(getDayLabel('January 15'), 'Delete');

  expect(listTexts(getTree('small'))).toContain('Thu, Jan 14');
});

test('a publish waits for the one before it', async () => {
  let finishFirstPublish;
  const publish = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstPublish = resolve)));
  await renderApp({ shifts, services: { widgetBridge: { publish } } });
  await press(getDayLabel('January 14'), 'Delete');
  expect(publish).toHaveBeenCalledTimes(1);

  await flushUpdates(finishFirstPublish);

  expect(listDates(publish.mock.lastCall[0])).toEqual(['2027-01-15']);
});
