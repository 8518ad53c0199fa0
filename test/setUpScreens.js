jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The sheets need the real Reanimated. Loading it first prevents expo-router's testing library from replacing it.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));
require('react-native-reanimated');

// The test renderer has no native view handles, and the draggable list calls a deprecated API.
const EXPECTED_WARNING_PATTERN = /^(Couldn't find the scrollable node handle|InteractionManager has been deprecated)/;
const printWarning = console.warn;
console.warn = (message, ...details) => EXPECTED_WARNING_PATTERN.test(message) || printWarning(message, ...details);
