import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Hint.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { MAX_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { describeTotals, exportStrings } from '../../i18n/exportStrings.js';
import { joinDetails } from '../../i18n/formatText.js';
import { EXPORT_FORMATS } from './exportFormats.js';

/** What the file for `report` and the form's `values` will hold. */
export function ExportSummary({ report, values }) {
  const { formatDateRange } = useFormatters();
  const { icon, color, message, detail } = describeFile(report, values, formatDateRange);

  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          {message}
        </Text>
        <Hint maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>{detail}</Hint>
      </View>
    </View>
  );
}

function describeFile(report, { format, includesPay, includesNotes }, formatDateRange) {
  const { icon, supportsPay, supportsEmptyReport } = EXPORT_FORMATS[format];
  if (report.rows.length === 0) {
    return {
      icon: 'calendar-blank-outline',
      color: 'overtime',
      message: exportStrings.noShifts,
      detail: supportsEmptyReport ? exportStrings.blankPdfHint : exportStrings.noShiftsHint,
    };
  }
  const contents = { includesPay: supportsPay && includesPay, includesNotes };
  return {
    icon,
    color: 'primary',
    message: describeTotals(report.totals),
    detail: joinDetails(formatDateRange(report.range), exportStrings.contents(contents)),
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
