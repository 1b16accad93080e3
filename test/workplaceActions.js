import { renderApp } from './renderApp.js';
import { press } from './userActions.js';

/** Renders the app with `options` and opens the default workplace's editor. */
export async function openWorkplaceEditor(options) {
  const services = await renderApp(options);
  await press('Settings', /^Workplaces/, /^Riverside ICU/);
  return services;
}

export function saveAndShowCalendar() {
  return press('Save workplace', 'Back', 'Calendar');
}
