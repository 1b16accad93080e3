/** A WidgetBridge that records the last `snapshot` and `timelineEntries` it was given. */
export function createFakeWidgetBridge() {
  const bridge = {
    snapshot: null,
    timelineEntries: null,
    async publish(snapshot, timelineEntries) {
      Object.assign(bridge, { snapshot, timelineEntries });
    },
  };
  return bridge;
}
