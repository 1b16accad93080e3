import { hideToast, showToast } from '../../components/showToast.js';
import { useSettings } from '../../contexts/DataContext.js';
import { useDevicePreferences } from '../../contexts/DevicePreferencesContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { exportStrings } from '../../i18n/exportStrings.js';
import { EXPORT_FORMATS } from './exportFormats.js';

/** Returns `shareReport(report, formValues)`, which shows a failure instead of rejecting. */
export function useShareReport() {
  const { clock, fileExporter } = useServices();
  const { currency, weekStart } = useSettings();
  const { regionCode, uses24HourClock } = useDevicePreferences();

  return async function shareReport(report, { format, includesPay, includesNotes, alertMinutes }) {
    const exportFormat = EXPORT_FORMATS[format];
    if (report.rows.length === 0 && !exportFormat.supportsEmptyReport) {
      const { nothingToExport, noShiftsHint } = exportStrings;
      showToast({ tone: 'warning', message: nothingToExport, detail: noShiftsHint });
      return;
    }

    hideToast();
    try {
      await exportFormat.shareReport(fileExporter, report, {
        now: clock.getNow(),
        currency,
        weekStart,
        regionCode,
        uses24HourClock,
        includesPay,
        includesNotes,
        alertMinutes,
      });
    } catch {
      showToast({ tone: 'error', message: exportStrings.failed, detail: exportStrings.failedHint });
    }
  };
}
