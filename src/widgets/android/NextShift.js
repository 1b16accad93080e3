import { FlexWidget } from 'react-native-android-widget';
import { ICON_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../../constants/tokens.js';
import { WidgetIcon } from './WidgetIcon.js';
import { WidgetText } from './WidgetText.js';
import { WorkplaceLabel } from './WorkplaceLabel.js';

/** `isCompact` shrinks the start time, and `isShort` leaves out the end time. */
export function NextShift({ shift, colors, isCompact, isShort, style }) {
  return (
    <FlexWidget style={style}>
      <FlexWidget style={{ ...styles.badge, backgroundColor: shift.color }}>
        <WidgetIcon name={shift.type} size={ICON_SIZE.sm} color={shift.textColor} />
        <WidgetText
          text={shift.title}
          variant="label"
          colors={colors}
          style={{ marginLeft: SPACING.xs, color: shift.textColor }}
        />
      </FlexWidget>
      <FlexWidget>
        <WidgetText text={shift.day} variant="day" colors={colors} />
        <WidgetText
          text={shift.startTime}
          variant="time"
          colors={colors}
          style={isCompact && styles.compactTime}
        />
        {!isShort && <WidgetText text={shift.endTime} variant="detail" colors={colors} />}
        <WorkplaceLabel shift={shift} colors={colors} />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    height: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  compactTime: { fontSize: TEXT_STYLES.titleLarge.fontSize },
};
