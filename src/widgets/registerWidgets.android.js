import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { findTimelineEntry } from '../domain/widget/widgetTimeline.js';
import { AndroidWidget } from './android/AndroidWidget.js';
import { createWidgetContent } from './widgetContent.js';
import widgetNames from './widgetNames.json';
import { WIDGET_PALETTES } from './widgetTheme.js';

const TIMELINE_KEY = 'twelves.widgetTimeline';

/** Registers the task that redraws a widget with the app closed, and returns the WidgetBridge. */
export function registerWidgets({ storage, clock, getDeviceLocale }) {
  function createCurrentContent(timelineEntries) {
    return createWidgetContent(findTimelineEntry(timelineEntries, clock.getNow()), {
      uses24HourClock: getDeviceLocale().uses24HourClock,
      // Android refreshes every 30 minutes at best, so "Tomorrow" would outlast midnight.
      usesRelativeDays: false,
    });
  }

  async function loadCurrentContent() {
    try {
      return createCurrentContent(JSON.parse(await storage.getItem(TIMELINE_KEY)));
    } catch {
      // The timeline is missing or unreadable. Opening the app publishes a new one.
      return createWidgetContent({ next: [], isExpired: true });
    }
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderColorSchemes(await loadCurrentContent(), widgetInfo));
  });

  return {
    // The first timeline entry has the shifts of the snapshot.
    async publish(_snapshot, timelineEntries) {
      await storage.setItem(TIMELINE_KEY, JSON.stringify(timelineEntries));
      const content = createCurrentContent(timelineEntries);
      const renderWidget = (widgetInfo) => renderColorSchemes(content, widgetInfo);
      for (const widgetName of Object.values(widgetNames.android)) {
        await requestWidgetUpdate({ widgetName, renderWidget });
      }
    },
  };
}

function renderColorSchemes(content, { width, height }) {
  const renderLayout = (colors) => (
    <AndroidWidget content={content} colors={colors} width={width} height={height} />
  );
  return { light: renderLayout(WIDGET_PALETTES.light), dark: renderLayout(WIDGET_PALETTES.dark) };
}
