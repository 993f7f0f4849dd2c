/* global jest */
// Jest has no layout engine, and FlashList renders no item until it has measured a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});

// renderRouter installs Reanimated's mock, which lacks functions that react-native-sortables calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The preset's randomUUID returns undefined.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
