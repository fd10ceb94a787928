// Third-party native modules that any screen may load. A test mocks those of one adapter itself.

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

for (const pickerName of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${pickerName}Picker`,
    () => ({ open: jest.fn() }),
  );
}

// Gestures and their animations run on the native UI thread, where the gallery also lays itself out.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-worklets', () => ({}));
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: require('react-native').View,
}));
jest.mock('react-native-zoom-toolkit', () => ({
  Gallery: ({ data, initialIndex, renderItem }) => renderItem(data[initialIndex]),
}));

// FlashList renders rows only after native code has measured them.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 60 }),
  };
});
