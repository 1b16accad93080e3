import { FormScreen } from '../../components/form/FormScreen.js';
import { WorkplaceChips } from '../../components/WorkplaceChips.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { exportStrings } from '../../i18n/exportStrings.js';
import { AlertCard } from './AlertCard.js';
import { ContentsCard } from './ContentsCard.js';
import { DatesCard } from './DatesCard.js';
import { EXPORT_FORMATS } from './exportFormats.js';
import { ExportSummary } from './ExportSummary.js';
import { FormatCard } from './FormatCard.js';
import { useExportForm } from './useExportForm.js';
import { useShareReport } from './useShareReport.js';

/** `route.params.format` is the initial key of EXPORT_FORMATS. */
export function ExportScreen({ route }) {
  const { workplaces } = useSchedule();
  const { form, values, report } = useExportForm(route.params.format);
  const shareReport = useShareReport();
  const { supportsPay, supportsAlert } = EXPORT_FORMATS[values.format];
  const submitLabel = form.formState.isSubmitting
    ? exportStrings.preparing
    : exportStrings.formats[values.format].submit;

  return (
    <FormScreen
      form={form}
      title={exportStrings.title}
      exitButton="back"
      summary={report && <ExportSummary report={report} values={values} />}
      submitLabel={submitLabel}
      onSubmit={(submittedValues) => shareReport(report, submittedValues)}
    >
      {workplaces.length > 1 && (
        <WorkplaceChips
          hasAllOption
          value={values.workplaceId}
          onChange={(workplaceId) => form.setValue('workplaceId', workplaceId)}
        />
      )}
      <FormatCard />
      <DatesCard rangeKind={values.rangeKind} range={report?.range} />
      <ContentsCard supportsPay={supportsPay} />
      {supportsAlert && <AlertCard />}
    </FormScreen>
  );
}
