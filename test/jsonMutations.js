import * as fc from 'fast-check';

function listPaths(value, path = []) {
  if (value === null || typeof value !== 'object') return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...listPaths(value[key], [...path, key]),
  ]);
}

function replaceValue(text, path, replacement) {
  const document = JSON.parse(text);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], document);
  parent[path.at(-1)] = replacement;
  return JSON.stringify(document);
}

const PLAUSIBLE_VALUES = [
  undefined,
  null,
  '',
  0,
  -1,
  1e21,
  [],
  {},
  'NaN',
  '1e400',
  '25:00',
  '2027-02-30',
  '1900-01-01',
  '9999-12-31',
  '2027-01-04T07:00:00+23:59',
];

/** Generates damaged copies of the JSON `text`: truncated, spliced, or with one value replaced. */
export function createJsonMutationArbitrary(text) {
  const indexArbitrary = fc.nat(text.length - 1);
  const valueArbitrary = fc.oneof(
    fc.constantFrom(...PLAUSIBLE_VALUES),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const replacementArbitrary = fc
    .tuple(fc.noBias(fc.constantFrom(...listPaths(JSON.parse(text)))), valueArbitrary)
    .map(([path, value]) => replaceValue(text, path, value));

  return fc.oneof(
    indexArbitrary.map((index) => text.slice(0, index)),
    fc
      .tuple(indexArbitrary, fc.nat(4), fc.string({ maxLength: 4 }))
      .map(
        ([index, removedCount, inserted]) =>
          text.slice(0, index) + inserted + text.slice(index + removedCount),
      ),
    { arbitrary: replacementArbitrary, weight: 4 },
  );
}
