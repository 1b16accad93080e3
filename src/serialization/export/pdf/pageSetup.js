// A "page setup" is `{ width, height, margin }`, in whole points of 1/72 inch.
const LETTER = { width: 612, height: 792, margin: 36 };
const A4 = { width: 595, height: 842, margin: 36 };

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** `regionCode` is null on a device that reports no region, which gets Letter. */
export function getPageSetup(regionCode) {
  return !regionCode || LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}

/** Adds the page setup to the document `html` as a CSS `@page` rule, for Chromium's printing. */
export function addPageRule(html, { width, height, margin }) {
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
