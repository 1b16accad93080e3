import {
  buildClinic,
  buildJanuaryShifts,
  buildShift,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../../test/builders.js';
import { buildExportOptions, buildReport, getBodyText } from '../../../../test/exportHelpers.js';
import { createScheduleHtml } from './createScheduleHtml.js';

function exportHtml(collections, options, query) {
  return createScheduleHtml(buildReport(collections, query), buildExportOptions(options));
}

function exportText(...parameters) {
  return getBodyText(exportHtml(...parameters));
}

describe('calendar', () => {
  test('shows a shift on its day, in words', () => {
    expect(exportText({ shifts: [buildShift(NIGHT_FIELDS)] })).toContain(
      '3 4 Night 7p–7a Riverside ICU 5 6',
    );
  });

  test("uses the workplace's colour for the type", () => {
    const workplaces = [buildWorkplace({ typeColors: { Day: '#123456' } })];
    expect(exportHtml({ workplaces, shifts: [buildShift()] })).toContain(
      'background: #123456; color: #FFFFFF',
    );
  });

  test('has a legend of the types and workplaces on the page', () => {
    const text = exportText({
      workplaces: [buildWorkplace(), buildClinic()],
      shifts: [buildShift(NIGHT_FIELDS), ...buildJanuaryShifts([6, 7], { workplaceId: 'clinic' })],
    });
    expect(text).toContain('31 D Day N Night Oak Clinic Riverside ICU');
  });

  test('numbers the workplaces of a day with compact chips', () => {
    const text = exportText({
      workplaces: [buildWorkplace(), buildClinic()],
      shifts: [
        buildShift(),
        buildShift({ workplaceId: 'clinic', startTime: '09:00' }),
        buildShift(NIGHT_FIELDS),
      ],
    });
    expect(text).toMatch(/D 7a–7p 2 D 9a–7p 1 N 7p–7a 2 .* 1 Oak Clinic 2 Riverside ICU/);
  });

  test('counts the shifts that do not fit in a day', () => {
    const shifts = [1, 2, 3, 4, 5, 6].map((hour) => buildShift({ startTime: `0${hour}:00` }));
    expect(exportText({ shifts })).toContain('D 4a–7p +2 more');
  });

  test('starts the week on the configured day', () => {
    expect(exportText({}, { weekStart: 1 })).toContain('Mon Tue Wed Thu Fri Sat Sun');
  });

  test('names the month where it changes inside a pay period', () => {
    const text = exportText({}, {}, { startDate: '2027-01-31', endDate: '2027-02-13' });
    expect(text).toContain('Jan 31 Feb 1 2 3');
  });

  test('has a page for each month of two years', () => {
    expect(exportHtml({}, {}, { endDate: '2028-12-31' }).match(/<h1>/g)).toHaveLength(24);
  });

  test('is all that an empty month has', () => {
    expect(exportText({})).toMatch(/No shifts on these dates .* 30 31$/);
  });
});

describe('list', () => {
  test('has the date, times, workplace and paid hours of a shift', () => {
    expect(exportText({ shifts: [buildShift({ ...NIGHT_FIELDS, breakMin: 30 })] })).toContain(
      'Mon, Jan 4 N Night 7:00 PM – 7:00 AM Tue Riverside ICU 11.5 h',
    );
  });

  test('follows the 24-hour clock', () => {
    expect(exportText({ shifts: [buildShift()] }, { uses24HourClock: true })).toContain(
      '07:00 – 19:00',
    );
  });

  test('marks a cancelled shift in words, with no pay', () => {
    const shifts = [buildShift({ status: 'cancelled' })];
    expect(exportText({ shifts }, { includesPay: true })).toContain(
      'Riverside ICU Cancelled $0.00',
    );
  });

  test('has a shift whose workplace was lost', () => {
    expect(exportText({ shifts: [buildShift({ workplaceId: 'lost' })] })).toContain(
      'Unknown workplace 12 h',
    );
  });

  test('ends with the totals of each workplace and of all', () => {
    const collections = {
      workplaces: [buildWorkplace(), buildClinic()],
      shifts: [
        ...buildJanuaryShifts([4, 5, 6, 7]),
        ...buildJanuaryShifts([8], { workplaceId: 'clinic', type: 'OnCall', onCallRate: '4' }),
      ],
    };
    expect(exportText(collections, { includesPay: true })).toContain(
      'Riverside ICU 4 48 h 0 h 0 h $2,600.00 Oak Clinic 1 0 h 12 h 0 h $48.00 Total 5 48 h 12 h 0 h $2,648.00',
    );
  });

  test('has notes when they are switched on', () => {
    const shifts = [buildShift({ note: 'Swapped' })];
    expect(exportText({ shifts }, { includesNotes: true })).toContain('12 h Swapped');
  });
});

test('leaves pay and notes out of the markup by default', () => {
  expect(exportHtml({ shifts: [buildShift({ note: 'Swapped' })] })).not.toMatch(/\$|600|Swapped/);
});

test("escapes all of the user's text", () => {
  const text = '<i>"&';
  const markup = exportHtml(
    {
      workplaces: [buildWorkplace({ name: text })],
      shifts: [buildShift({ customName: text, note: text })],
    },
    { includesPay: true, includesNotes: true, currency: '<i>' },
    { workplaceId: 'hospital' },
  );
  expect(markup).not.toContain('<i>');
  expect(markup).toContain('&lt;i&gt;&quot;&amp;');
});

test('loads no external resource', () => {
  expect(exportHtml({ shifts: [buildShift()] })).not.toMatch(/url\(|src=|href=|@import/);
});
