import {
  buildCalendar,
  buildLargeCalendar,
  buildShiftEvent,
  readRoster,
} from '../../test/calendarFiles.js';
import { test } from '../support/appFixture.js';

const NIGHT = { startTime: '19:00', endTime: '07:30' };

async function openFile(app, text, fileName) {
  await app.press('Settings', /^Import a schedule/);
  await app.chooseFile('Choose a file', { text, fileName });
}

async function scrollToEnd(page) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 3000);
}

test('import before a file, refused and reading', async ({ app, page }) => {
  await app.open('typical');
  await app.press('Settings', /^Import a schedule/);
  await app.captureScreen('import-start');
  await app.chooseFile('Choose a file', { text: '%PDF', fileName: 'March.pdf' });
  await app.captureScreen('import-refused');
  await page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => {});
  });
  await app.chooseFile('Choose another file', { text: buildCalendar() });
  await app.captureScreen('import-reading');
});

test('import with all-day, long and unreadable events', async ({ app, page }) => {
  await app.open('oneWorkplace');
  await openFile(app, readRoster('floating-feed.ics'));
  await app.captureScreen('import-options');
  await app.press('Review shifts');
  await app.captureScreen('import-review-notices');
  await app.press(/^Shift type for N,/);
  await app.captureScreen('import-usual-shift');
  await app.press(/^Night, /);
  await scrollToEnd(page);
  await app.captureScreen('import-unreadable');
  await app.press('Set the on-call rate');
  await app.captureScreen('import-on-call-rate');
});

test('import with long titles and overlaps', async ({ app }) => {
  await app.open('typical');
  await openFile(
    app,
    readRoster('zoned-feed.ics'),
    'Pediatric step-down unit schedule, spring 2027 (final).ics',
  );
  await app.captureScreen('import-options-long');
  await app.press('Review shifts');
  await app.captureScreen('import-review-long');
  await app.press(/^Shift type for Pediatría/);
  await app.captureScreen('import-type');
});

test('import with nothing in the range, too many events and many titles', async ({ app, page }) => {
  await app.open('oneWorkplace');
  await openFile(app, buildCalendar(buildShiftEvent('old', '2026-06-01')));
  await app.captureScreen('import-empty-range');
  await app.chooseFile(/^Change, /, { text: buildLargeCalendar(5001, 400) });
  await app.captureScreen('import-too-many');
  await app.pickValue(/^Last day/, '2027-09-19');
  await app.press('Review shifts');
  await app.captureScreen('import-many-titles');
  await app.failStorageWrites();
  await app.press('Import 5,000 shifts');
  await page.getByText("Couldn't save — try again").waitFor();
  await app.captureScreen('import-save-failed');
});

test('importing again', async ({ app, page }) => {
  const unchangedEvents = [
    buildShiftEvent('a', '2027-01-18'),
    buildShiftEvent('e', '2027-01-29', { title: 'OT pickup' }),
  ];
  const original = buildCalendar(
    ...unchangedEvents,
    buildShiftEvent('b', '2027-01-19'),
    buildShiftEvent('c', '2027-01-22', NIGHT),
    buildShiftEvent('d', '2027-01-23', NIGHT),
  );
  const revised = buildCalendar(
    ...unchangedEvents,
    buildShiftEvent('b', '2027-01-20'),
    buildShiftEvent('c', '2027-01-22', { ...NIGHT, lines: ['STATUS:CANCELLED'] }),
  );
  await app.open('oneWorkplace');
  await openFile(app, original);
  await app.press('Review shifts');
  await app.captureScreen('import-review');
  await app.press('Import 5 shifts');
  await app.captureScreen('import-done');
  await page.goto('/');
  await openFile(app, original);
  await app.press('Review shifts');
  await app.captureScreen('import-up-to-date');
  await app.press('Done');
  await openFile(app, revised);
  await app.press('Review shifts');
  await app.captureScreen('import-changes');
  await scrollToEnd(page);
  await app.press(/^No longer in this file/);
  await app.captureScreen('import-removal');
});

test('importing again after new titles and edits', async ({ app, page }) => {
  const unchangedEvent = buildShiftEvent('a', '2027-01-18');
  await app.open('oneWorkplace');
  await openFile(
    app,
    buildCalendar(
      unchangedEvent,
      buildShiftEvent('b', '2027-01-19'),
      buildShiftEvent('c', '2027-01-22'),
    ),
  );
  await app.press('Review shifts', 'Import 3 shifts');
  await app.press('Dismiss', /^Monday, January 18/);
  await app.pickValue('Move', '2027-01-20');
  await app.press('Dismiss');
  await page.goto('/');
  await openFile(
    app,
    buildCalendar(
      buildShiftEvent('past', '2027-01-05'),
      unchangedEvent,
      buildShiftEvent('b', '2027-01-19', { title: 'On call' }),
      buildShiftEvent('c', '2027-01-22', { title: 'OFF' }),
    ),
  );
  await app.press('Review shifts');
  await app.captureScreen('import-edited');
  await scrollToEnd(page);
  await app.captureScreen('import-retitled');
});
