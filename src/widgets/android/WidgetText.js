import { TextWidget } from 'react-native-android-widget';
import { WIDGET_TEXT_STYLES } from '../widgetTheme.js';

/** The widget is a bitmap of fixed size, so the system's font scale would clip its last lines. */
export function WidgetText({ text, variant, colors, maxLines = 1, style }) {
  const { size, isBold, colorRole } = WIDGET_TEXT_STYLES[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: size,
        fontWeight: isBold ? '600' : '400',
        color: colors[colorRole],
        ...style,
      }}
    />
  );
}
