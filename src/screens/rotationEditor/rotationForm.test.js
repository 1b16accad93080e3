import { buildRotation, buildWorkplace, NIGHT_FIELDS } from '../../../test/builders.js';
import { applyRotationFields, createRotationFormSchema, toRotationFields } from './rotationForm.js';

function toFields(rotation) {
  return toRotationFields(rotation, { workplace: buildWorkplace(), isNew: false });
}

/** `blockTexts` has `[onDays, offDays]` for each block. Returns "path: message" for each issue. */
function listPatternErrors(blockTexts) {
  const blocks = blockTexts.map(([onDays, offDays]) => ({ onDays, offDays, templateIndex: 0 }));
  const fields = { ...toFields(buildRotation({ presetName: '' })), blocks };
  const { error } = createRotationFormSchema(null, Date.now()).safeParse(fields);
  return (error?.issues ?? []).map((issue) => `${issue.path.join('.')}: ${issue.message}`);
}

test.each([
  ['a preset', {}],
  ['a pattern that ends on a working day', { presetName: '', pattern: [1, 4, 2] }],
  [
    'days and nights',
    { presetName: '', alternateTemplate: NIGHT_FIELDS, templateIndexes: [1, 0, 1] },
  ],
])('%s survives the form unchanged', (_, fields) => {
  const rotation = buildRotation(fields);

  expect(applyRotationFields(rotation, toFields(rotation))).toEqual(rotation);
});

test('a cycle of 366 days is valid', () => {
  expect(listPatternErrors([['300', '66']])).toEqual([]);
});

test.each([
  [[['0', '4']], 'blocks.0.onDays: Add at least one working day'],
  [[['', '4']], 'blocks.0.onDays: Add at least one working day'],
  [[['3', '0']], 'blocks.0.offDays: Use at least 1 day, or leave this empty'],
  [
    [
      ['3', '4'],
      ['0', '2'],
    ],
    'blocks.1.onDays: Use at least 1 day',
  ],
  [[['1.5', '4']], 'blocks.0.onDays: Use a whole number of days'],
  [[['3', '-4']], 'blocks.0.offDays: Use a whole number of days'],
  [[['300', '67']], 'cycleLength: This adds up to 367 days. A pattern can be 366 days at most.'],
])('the pattern %j is rejected with "%s"', (blockTexts, expectedError) => {
  expect(listPatternErrors(blockTexts)).toEqual([expectedError]);
});
