import { AppState, BackHandler, Linking } from 'react-native';
import { flushUpdates } from './flushUpdates.js';

let subscriptions = [];

/** Records the app's device event listeners, so that a test can emit their events. */
export function captureDeviceListeners() {
  subscriptions = [];
  for (const emitter of [AppState, BackHandler, Linking]) {
    jest.spyOn(emitter, 'addEventListener').mockImplementation(addSubscription);
  }
}

function addSubscription(eventName, listener) {
  const subscription = {
    eventName,
    listener,
    remove() {
      subscriptions = subscriptions.filter((other) => other !== subscription);
    },
  };
  subscriptions.push(subscription);
  return subscription;
}

function listListeners(eventName) {
  return subscriptions
    .filter((subscription) => subscription.eventName === eventName)
    .map((subscription) => subscription.listener);
}

/** Returns the app to the foreground at `now`, with no timer having fired in between. */
export function resumeApp(now = Date.now()) {
  jest.setSystemTime(new Date(now));
  return flushUpdates(() => listListeners('change').forEach((listener) => listener('active')));
}

/** Android's Back: the newest listener that returns true consumes it. */
export function pressHardwareBack() {
  return flushUpdates(() => listListeners('hardwareBackPress').findLast((listener) => listener()));
}

export function receiveLink(url) {
  return flushUpdates(() => listListeners('url').forEach((listener) => listener({ url })));
}
