import { createSampleData } from '../../dev/samples/sampleData.js';
import { TEMPLATES } from '../../dev/samples/sampleRecords.js';
import { applyPreset, findPreset } from '../../src/domain/rotations/rotationPresets.js';
import { encodeEntries } from '../../src/services/storage/repository.js';
import { buildRotation } from '../../test/builders.js';
import { test } from '../support/appFixture.js';

/** Opens the Rotations tab on the typical sample, with `rotations` in place of the sample's. */
async function openRotations(app, rotations) {
  const data = createSampleData('typical', '2027-01-12');
  const entries = encodeEntries({ ...data, schedule: { ...data.schedule, rotations } });
  await app.open(undefined, Object.fromEntries(entries));
  await app.press('Rotations');
}

test('rotations, empty', async ({ app }) => {
  await app.open('oneWorkplace');
  await app.press('Rotations');
  await app.captureScreen('rotations-empty');
});

test('rotations in every state', async ({ app, page }) => {
  await openRotations(app, [
    applyPreset(buildRotation({ alternateTemplate: TEMPLATES.night }), findPreset('Panama')),
    buildRotation({
      id: 'custom',
      workplaceId: 'clinic',
      presetName: '',
      pattern: [3, 4],
      template: TEMPLATES.eightHour,
      until: '2027-04-04',
    }),
    buildRotation({ id: 'ended', anchor: '2026-09-07', until: '2026-12-06' }),
    buildRotation({ id: 'lost', workplaceId: 'lost', template: TEMPLATES.night }),
  ]);
  await app.captureScreen('rotations');
  await page.getByText(/^Ended/).scrollIntoViewIfNeeded();
  await app.captureScreen('rotations-ended-and-lost');
  await app.press(/Unknown workplace/, 'Save rotation');
  await app.captureScreen('rotation-editor-lost-workplace');
});

test('new rotation', async ({ app, page }) => {
  await openRotations(app, []);
  await app.press('New rotation');
  await app.pickValue(/^First day/, '2027-02-01');
  await app.captureScreen('rotation-editor');
  await app.pickValue(/^First day/, '2027-01-11');
  await app.press('DuPont', /^Days and nights/);
  await page.getByText(/Saving keeps both/).scrollIntoViewIfNeeded();
  await app.captureScreen('rotation-editor-overlap');
  await app.press(/^Second shift/, 'On-Call');
  await app.captureScreen('rotation-template');
});

test('custom pattern', async ({ app, page }) => {
  await app.open('oneWorkplace');
  await app.press('Rotations', 'New rotation', 'Build my own pattern', /^Days and nights/);
  await app.press('Add a stretch');
  await page.getByText('My own pattern').scrollIntoViewIfNeeded();
  await app.captureScreen('rotation-editor-custom');
  await app.press(/^Days and nights/);
  await app.fillField('Days off, stretch 1', '0');
  await app.fillField('Days on, stretch 2', '400');
  await app.pickValue(/^Last day/, '2027-01-05');
  await app.press('Save rotation');
  await app.captureScreen('rotation-editor-invalid');
  await page.getByText(/^Finish your pattern/).scrollIntoViewIfNeeded();
  await app.captureScreen('rotation-editor-no-preview');
});

test('rotation that has started', async ({ app }) => {
  await openRotations(app, [buildRotation({ workplaceId: 'clinic' })]);
  await app.press(/^2-2-3, /);
  await app.captureScreen('rotation-editor-started');
  await app.pickValue(/^First day/, '2027-01-11');
  await app.press(/^Change past shifts too/, 'Save rotation');
  await app.captureScreen('rotation-editor-rewrite');
  await app.press('Keep editing', 'Delete rotation');
  await app.captureScreen('rotation-editor-delete');
});

test('rotations, crowded', async ({ app }) => {
  await app.open('crowded');
  await app.press('Rotations');
  await app.captureScreen('rotations-crowded');
  await app.press(/^DuPont, /, '2-2-3');
  await app.captureScreen('rotation-editor-crowded');
});
