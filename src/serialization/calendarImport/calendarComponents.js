// A component is `{ name, lines, observances, isComplete }`, where `lines` maps a property name to
// its content lines. `ICAL.parse` rejects a whole file for one bad line, so lines are parsed singly
// and only when they are read.
import ICAL from 'ical.js';
import {
  CalendarRefusalError,
  catchInvalidComponent,
  InvalidComponentError,
} from './calendarErrors.js';

/** Decodes text only. ical.js would normalize an impossible date, so other values stay raw. */
const DESIGN_SET = { ...ICAL.design.icalendar, value: { text: ICAL.design.icalendar.value.text } };
/** ical.js takes quadratic time in the number of a line's parameters. */
const MAX_PARAMETER_COUNT = 64;

const CONTROL_CHARACTERS = /[\0-\x08\x0E-\x1F\x7F]/g;
const LINE_BREAKS = /[\r\n]+/;
const LINE_NAME = /^[\w-]*/;
/** Most lines have no parameter, escape or list, and so skip the slower general parser. */
const PLAIN_LINE = /^[\w-]+:([^\\,]{0,200})$/;

/** Returns `{ calendar, events, timeZones }`: the VCALENDAR, its VEVENTs and its VTIMEZONEs. */
export function readComponents(icsText) {
  const components = [];
  let openComponents = [];

  for (const line of unfoldLines(icsText)) {
    const lineName = LINE_NAME.exec(line)[0].toUpperCase();
    if (lineName === 'BEGIN') {
      const component = createComponent(getComponentName(line));
      if (component.name === 'STANDARD' || component.name === 'DAYLIGHT') {
        openComponents[0]?.observances.push(component);
      }
      // An event or time zone also closes a predecessor that lacks its END line.
      const isTopLevel = ['VCALENDAR', 'VEVENT', 'VTIMEZONE'].includes(component.name);
      openComponents = isTopLevel ? [component] : [...openComponents.slice(0, 1), component];
      if (isTopLevel) components.push(component);
    } else if (lineName === 'END') {
      closeComponent(openComponents, getComponentName(line));
    } else if (openComponents.length > 0) {
      const { lines } = openComponents.at(-1);
      if (lines.has(lineName)) lines.get(lineName).push(line);
      else lines.set(lineName, [line]);
    }
  }

  const listByName = (name) => components.filter((component) => component.name === name);
  const [calendar] = listByName('VCALENDAR');
  if (!calendar) throw new CalendarRefusalError('notCalendar');
  return { calendar, events: listByName('VEVENT'), timeZones: listByName('VTIMEZONE') };
}

function unfoldLines(icsText) {
  const lines = [];
  // `trim` also removes a byte order mark.
  for (const line of icsText.replace(CONTROL_CHARACTERS, '').trim().split(LINE_BREAKS)) {
    if (line[0] === ' ' || line[0] === '\t') lines[lines.length - 1] += line.slice(1);
    else lines.push(line);
  }
  return lines;
}

function getComponentName(line) {
  return line
    .slice(line.indexOf(':') + 1)
    .trim()
    .toUpperCase();
}

function createComponent(name) {
  return { name, lines: new Map(), observances: [], isComplete: false };
}

function closeComponent(openComponents, name) {
  const index = openComponents.findIndex((component) => component.name === name);
  if (index === -1) return;
  openComponents[index].isComplete = true;
  openComponents.splice(index);
}

function parseProperty(line) {
  const plainMatch = PLAIN_LINE.exec(line);
  if (plainMatch) return { parameters: {}, values: [plainMatch[1].trim()] };

  if (line.split('=', MAX_PARAMETER_COUNT).length === MAX_PARAMETER_COUNT) {
    throw new InvalidComponentError('malformedLine', line);
  }
  try {
    const [, parameters, , ...values] = ICAL.parse.property(line, DESIGN_SET);
    return { parameters, values: values.map((value) => value.trim()) };
  } catch {
    throw new InvalidComponentError('malformedLine', line);
  }
}

/** Returns `{ parameters, values }` for each line of property `name`. */
export function listProperties(component, name) {
  return component.lines.get(name)?.map(parseProperty) ?? [];
}

/** Returns the first value of property `name`, or "" when the component has none. */
export function getPropertyText(component, name) {
  const lines = component.lines.get(name);
  return lines ? parseProperty(lines[0]).values[0] : '';
}

/** Like `getPropertyText`, but returns "" for a malformed line. */
export function getPropertyTextOrEmpty(component, name) {
  return catchInvalidComponent(
    () => getPropertyText(component, name),
    () => '',
  );
}
