import { FlexWidget } from 'react-native-android-widget';
import { RADIUS, SPACING } from '../../constants/tokens.js';
import { WidgetText } from './WidgetText.js';
import { WorkplaceLabel } from './WorkplaceLabel.js';

/** The second column of the medium widget. Each card opens its own day. */
export function LaterShifts({ content, colors, isShort }) {
  // In a short widget the text would touch the edges of a filled card.
  const cardStyle = {
    ...styles.card,
    backgroundColor: isShort ? colors.surface : colors.surfaceVariant,
  };
  return (
    <FlexWidget style={{ ...styles.column, ...(isShort && styles.shortColumn) }}>
      {content.laterShifts.map((shift, index) => (
        <FlexWidget
          key={index}
          clickAction="OPEN_URI"
          clickActionData={{ uri: shift.url }}
          accessibilityLabel={shift.spokenLabel}
          style={cardStyle}
        >
          <FlexWidget style={{ ...styles.colorBar, backgroundColor: shift.color }} />
          <FlexWidget>
            <WidgetText text={shift.day} variant="label" colors={colors} />
            <WidgetText text={shift.summary} variant="detail" colors={colors} />
            <WorkplaceLabel shift={shift} colors={colors} />
          </FlexWidget>
        </FlexWidget>
      ))}
      {content.endNote !== '' && (
        <FlexWidget style={cardStyle}>
          <WidgetText
            text={content.endNote}
            variant="detail"
            colors={colors}
            style={styles.endNote}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

// `flex` is a LinearLayout weight, which divides the space equally only from a size of 0.
const styles = {
  column: {
    flex: 1,
    width: 0,
    height: 'match_parent',
    flexGap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  shortColumn: { flexGap: SPACING.xxs, paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  card: {
    flex: 1,
    width: 'match_parent',
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  colorBar: { width: SPACING.xs, height: 44, marginRight: SPACING.sm, borderRadius: SPACING.xxs },
  endNote: { width: 'match_parent', textAlign: 'center' },
};
