/** Refuses the whole file. `code` selects the message that the user sees. */
export class CalendarRefusalError extends Error {
  constructor(code) {
    super(`Calendar refused with code "${code}"`);
    this.code = code;
  }
}

/** Rejects one event or time zone definition. `value` is the offending text, if any. */
export class InvalidComponentError extends Error {
  constructor(code, value = null) {
    super(`Invalid calendar component with code "${code}"`);
    this.code = code;
    this.value = value;
  }
}

/** Returns `read()`, or `onInvalid(error)` when that throws an InvalidComponentError. */
export function catchInvalidComponent(read, onInvalid) {
  try {
    return read();
  } catch (error) {
    if (error instanceof InvalidComponentError) return onInvalid(error);
    throw error;
  }
}
