import { NativeModules, UIManager } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-maps requires its native module at import.
NativeModules.RNMapsAirModule = {};

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// On iOS, react-native-maps renders markers and lines only in a build that links Google Maps.
const { hasViewManagerConfig } = UIManager;
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap' || hasViewManagerConfig(name);

// The preset's `performance.now` is a mock that records each of React's calls, several per component.
performance.now = Date.now;
