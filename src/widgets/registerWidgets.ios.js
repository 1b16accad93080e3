import { createWidget } from 'expo-widgets';
import { IosWidget } from './ios/IosWidget.js';
import { createWidgetContent } from './widgetContent.js';
import widgetNames from './widgetNames.json';
import { WIDGET_PALETTES, WIDGET_TEXT_STYLES } from './widgetTheme.js';

/** Stores the layout for the widget extension, and returns the WidgetBridge. */
export function registerWidgets({ getDeviceLocale }) {
  const widget = createWidget(widgetNames.ios, IosWidget);

  return {
    // The first timeline entry has the shifts of the snapshot.
    async publish(_snapshot, timelineEntries) {
      const { uses24HourClock } = getDeviceLocale();
      widget.updateTimeline(
        timelineEntries.map((entry) => ({
          date: new Date(entry.startInstant),
          props: {
            content: createWidgetContent(entry, { uses24HourClock, usesRelativeDays: true }),
            palettes: WIDGET_PALETTES,
            textStyles: WIDGET_TEXT_STYLES,
          },
        })),
      );
    },
  };
}
