// The library calls the components of this directory as plain functions: they can use no hook or
// fragment, and must return an element.
import { FlexWidget } from 'react-native-android-widget';
import { ICON_SIZE, RADIUS, SPACING } from '../../constants/tokens.js';
import { joinSpoken } from '../../i18n/formatText.js';
import { LaterShifts } from './LaterShifts.js';
import { NextShift } from './NextShift.js';
import { WidgetIcon } from './WidgetIcon.js';
import { WidgetText } from './WidgetText.js';

const MIN_MEDIUM_WIDTH = 250;
const MIN_REGULAR_SIZE = 150;

/** `width` and `height` are in dp. They depend on the launcher's grid, and select the layout. */
export function AndroidWidget({ content, colors, width, height }) {
  const { message, nextShift } = content;
  const hasLaterShifts = !message && width >= MIN_MEDIUM_WIDTH;
  const isShort = height < MIN_REGULAR_SIZE;
  const isCompact = isShort || (hasLaterShifts ? width / 2 : width) < MIN_REGULAR_SIZE;
  const columnStyle = {
    ...styles.column,
    paddingLeft: isCompact ? SPACING.md : SPACING.lg,
    paddingVertical: isShort ? SPACING.sm : SPACING.lg,
  };

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={
        message ? joinSpoken(message.title, message.detail) : nextShift.spokenLabel
      }
      style={{ ...styles.container, backgroundColor: colors.surface }}
    >
      {message ? (
        <Message message={message} colors={colors} isCompact={isCompact} style={columnStyle} />
      ) : (
        <NextShift
          shift={nextShift}
          colors={colors}
          isCompact={isCompact}
          isShort={isShort}
          style={columnStyle}
        />
      )}
      {hasLaterShifts && <LaterShifts content={content} colors={colors} isShort={isShort} />}
    </FlexWidget>
  );
}

function Message({ message, colors, isCompact, style }) {
  return (
    <FlexWidget style={style}>
      <WidgetIcon name="calendar" size={ICON_SIZE.lg} color={colors.primary} />
      <FlexWidget>
        <WidgetText
          text={message.title}
          variant={isCompact ? 'label' : 'title'}
          colors={colors}
          maxLines={2}
        />
        <WidgetText text={message.detail} variant="detail" colors={colors} maxLines={2} />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  container: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    borderRadius: RADIUS.xl,
  },
  column: {
    flex: 1,
    width: 0,
    height: 'match_parent',
    justifyContent: 'space-between',
    paddingRight: SPACING.sm,
  },
};
