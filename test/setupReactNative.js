import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views, which Jest lacks. FlatList has the same interface.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// @react-navigation/stack reads React Native's deprecated InteractionManager when it loads.
const printWarning = console.warn;
console.warn = (message, ...parameters) => {
  if (!String(message).startsWith('InteractionManager')) printWarning(message, ...parameters);
};

let consoleErrors;

beforeEach(() => {
  jest.useFakeTimers();
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...parameters) => {
    consoleErrors.push(format(...parameters));
  });
});

// React reports defects through console.error. A test that expects one mocks it itself.
afterEach(() => {
  expect(consoleErrors).toEqual([]);
});
