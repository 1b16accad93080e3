import { screen } from '@testing-library/react-native';
import { buildRotation, NIGHT_FIELDS } from '../../../test/builders.js';
import { renderApp } from '../../../test/renderApp.js';
import { fillField, press } from '../../../test/userActions.js';

async function openRotations(data) {
  await renderApp(data);
  await press('Rotations');
}

function listCardLabels() {
  return screen.getAllByLabelText(/M – /).map((card) => card.props.accessibilityLabel);
}

test('with no workplace, a new rotation first asks for one', async () => {
  await openRotations({ workplaces: [] });

  await press('New rotation');
  await fillField('Workplace name', 'Mercy ER');
  await fillField('Base rate', '50');
  await press('Save and continue', 'Save rotation');

  expect(screen.getByLabelText(/^2-2-3, Mercy ER/)).toBeOnTheScreen();
});

test('a card has the pattern, workplace, times, next shift and last day', async () => {
  const fields = { alternateTemplate: NIGHT_FIELDS, templateIndexes: [0, 1], until: '2027-04-04' };
  await openRotations({ rotations: [buildRotation(fields)] });

  expect(listCardLabels()).toEqual([
    '2-2-3, Riverside ICU, Day, 7:00 AM – 7:00 PM, Night, 7:00 PM – 7:00 AM, Next shift: Tomorrow, Until Apr 4',
  ]);
});

test('the next shift skips a deleted day', async () => {
  await openRotations({
    rotations: [buildRotation()],
    exceptions: [{ rotationId: 'rotation', date: '2027-01-13', action: 'skip' }],
  });

  expect(screen.getByText('Next shift: Thu, Jan 14')).toBeOnTheScreen();
});

test('an ended rotation comes after a running one', async () => {
  await openRotations({
    rotations: [
      buildRotation({ id: 'ended', until: '2027-01-10' }),
      buildRotation({ anchor: '2027-01-12' }),
    ],
  });

  expect(listCardLabels()).toEqual([
    expect.stringMatching(/On shift now$/),
    expect.stringMatching(/Ended Jan 10$/),
  ]);
});

test('a rotation whose workplace is lost asks for one', async () => {
  await openRotations({ rotations: [buildRotation({ workplaceId: 'lost' })] });

  expect(screen.getByText('Choose a workplace to count its pay.')).toBeOnTheScreen();
});
