import { createCalendarText } from '../../serialization/export/createCalendarText.js';
import { createCsvText } from '../../serialization/export/createCsvText.js';
import { createExportFileName } from '../../serialization/export/exportFileName.js';
import { createScheduleHtml } from '../../serialization/export/pdf/createScheduleHtml.js';
import { getPageSetup } from '../../serialization/export/pdf/pageSetup.js';

/** What each format supports, and `shareReport(fileExporter, report, options)`. */
export const EXPORT_FORMATS = {
  pdf: {
    icon: 'file-document-outline',
    supportsPay: true,
    supportsAlert: false,
    supportsEmptyReport: true,
    shareReport: (fileExporter, report, options) =>
      fileExporter.sharePdf({
        fileName: createExportFileName(report, 'pdf'),
        html: createScheduleHtml(report, options),
        pageSetup: getPageSetup(options.regionCode),
      }),
  },
  ics: {
    icon: 'calendar-export-outline',
    supportsPay: false,
    supportsAlert: true,
    supportsEmptyReport: false,
    shareReport: (fileExporter, report, options) =>
      fileExporter.shareText({
        fileName: createExportFileName(report, 'ics'),
        text: createCalendarText(report, options),
        mimeType: 'text/calendar',
      }),
  },
  csv: {
    icon: 'table',
    supportsPay: true,
    supportsAlert: false,
    supportsEmptyReport: false,
    shareReport: (fileExporter, report, options) =>
      fileExporter.shareText({
        fileName: createExportFileName(report, 'csv'),
        text: createCsvText(report, options),
        mimeType: 'text/csv',
      }),
  },
};
