import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

// The first render of a screen also compiles it.
configure({ asyncUtilTimeout: 60_000 });

// The preset's window is as wide as a tablet's, and its text size is doubled.
const phoneDimensions = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneDimensions, screen: phoneDimensions });

// React Native's networking is native code; Node's takes its place.
Object.assign(globalThis, globalThis.testBackend.networkGlobals);

// Responses and socket frames of the real server update the app at moments that no `act` scope can
// enclose. React then schedules these renders as it does on a phone, and tests wait with `findBy`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// On a phone in development, each of these messages covers the screen with a notice.
const consoleMessages = [];
for (const methodName of ['warn', 'error']) {
  console[methodName] = (...values) => consoleMessages.push(format(...values));
}
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
