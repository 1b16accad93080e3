import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSchedule } from '../contexts/DataContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { createWidgetSnapshot, createWidgetTimeline } from '../domain/widget/widgetTimeline.js';
import { createTaskQueue } from '../services/storage/taskQueue.js';

/** Keeps the work out of the frame that shows a save, and merges a burst of saves. */
const PUBLISH_DELAY_MILLISECONDS = 350;

/** Publishes to the widgets whenever the schedule's identity changes: launch, save and resume. */
export function WidgetPublisher() {
  const schedule = useSchedule();
  const { clock, widgetBridge } = useServices();
  const [enqueue] = useState(createTaskQueue);

  useEffect(() => {
    async function publishSchedule() {
      const now = clock.getNow();
      try {
        await widgetBridge.publish(
          createWidgetSnapshot(schedule, now),
          createWidgetTimeline(schedule, now),
        );
      } catch {
        // The schedule itself is saved, and the next save or resume publishes all of it again.
      }
    }
    return deferWhileActive(() => enqueue(publishSchedule));
  }, [schedule, clock, widgetBridge, enqueue]);

  return null;
}

/**
 * Runs `task` once: after the delay, or as soon as the app leaves the foreground, where timers stop
 * and the widget comes into view. Returns a function that cancels it.
 */
function deferWhileActive(task) {
  const timeoutId = setTimeout(runTask, PUBLISH_DELAY_MILLISECONDS);
  const subscription = AppState.addEventListener('change', runUnlessActive);

  function cancelTask() {
    clearTimeout(timeoutId);
    subscription.remove();
  }

  function runTask() {
    cancelTask();
    task();
  }

  function runUnlessActive(appState) {
    if (appState === 'inactive' || appState === 'background') runTask();
  }

  runUnlessActive(AppState.currentState);
  return cancelTask;
}
