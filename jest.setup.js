require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// A phone build uses these two from source. Jest would take prebuilt copies with broken worklets.
jest.mock('react-native-draggable-flatlist', () => require('react-native-draggable-flatlist/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The default second is too short on a cold cache.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
