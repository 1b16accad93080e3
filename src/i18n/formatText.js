/** "Riverside ICU · in 4 h". Falsy parts are left out. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "Night, 7 PM to 7 AM, Riverside ICU", for a screen reader. Falsy parts are left out. */
export function joinSpoken(...parts) {
  return parts.filter(Boolean).join(', ');
}
