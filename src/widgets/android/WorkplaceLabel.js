import { FlexWidget } from 'react-native-android-widget';
import { SPACING } from '../../constants/tokens.js';
import { WidgetText } from './WidgetText.js';

export function WorkplaceLabel({ shift, colors }) {
  return (
    <FlexWidget style={styles.row}>
      <FlexWidget style={{ ...styles.dot, backgroundColor: shift.workplaceColor }} />
      <WidgetText text={shift.workplaceName} variant="detail" colors={colors} />
    </FlexWidget>
  );
}

const styles = {
  row: { flexDirection: 'row', alignItems: 'center' },
  dot: { width: SPACING.sm, height: SPACING.sm, marginRight: SPACING.xs, borderRadius: SPACING.xs },
};
