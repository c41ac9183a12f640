jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Jest has no layout engine, and FlashList renders no rows until it has measured its window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Swipeable needs SharedValue.addListener, which Reanimated's mock lacks. Playwright tests swipes.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: ({ children }) => children,
}));

// React Native's mock never calls onDismiss, which iOS does once a Modal is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const Modal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  class DismissingModal extends Modal {
    componentDidUpdate({ visible }) {
      if (visible && !this.props.visible) this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: DismissingModal };
});
