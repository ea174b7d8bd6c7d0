import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { queryClient } from '~/lib/query/query-client';
import { endSession } from '~/store/session';
import { resetStandIn } from './stand-in';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// Nothing is laid out under Jest, so lists are told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const phone = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: phone,
    measureFirstChildLayout: phone,
    measureItemLayout: () => ({ ...phone(), height: 60 }),
  };
});

// React notes the stack at each element that it makes, and Jest asks for a hundred frames.
Error.stackTraceLimit = 15;

configure({ asyncUtilTimeout: 30_000 });

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

let errors: jest.SpyInstance;

beforeEach(() => {
  // The whole app runs here, on its own timers, so not every update can be inside act(). Tests wait
  // for what they expect instead.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  errors = jest.spyOn(console, 'error').mockClear();
  resetStandIn();
});

afterEach(async () => {
  cleanup();
  endSession();
  // A store reads the phone as it loads, which must not be before a test has filled the phone.
  const { useDraftStore } = jest.requireActual<typeof import('~/store/drafts')>('~/store/drafts');
  useDraftStore.setState({ byOwner: {} });
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  expect(errors).not.toHaveBeenCalled();
});
