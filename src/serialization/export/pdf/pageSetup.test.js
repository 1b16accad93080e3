import { getPageSetup } from './pageSetup.js';

test.each(['US', 'CA', 'PH', null])('uses Letter in region %s', (regionCode) => {
  expect(getPageSetup(regionCode)).toMatchObject({ width: 612, height: 792 });
});

test.each(['GB', 'AU', 'IN'])('uses A4 in region %s', (regionCode) => {
  expect(getPageSetup(regionCode)).toMatchObject({ width: 595, height: 842 });
});
