import { Platform } from "react-native";
import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup } from "@testing-library/react-native";

import { isOnline, setOnline } from "@/lib/network";
import { queryClient } from "@/lib/query-client";

import { fakeApi } from "./fake-api";
import { fakeSocket } from "./fake-socket";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@/lib/socket-transport", () => jest.requireActual("./fake-socket"));
jest.mock("react-native-maps", () => jest.requireActual("./fake-maps"));
// A skeleton's shimmer is an animation without end.
jest.mock("react-content-loader/native", () => ({
  __esModule: true,
  default: () => null,
  Circle: () => null,
  Rect: () => null,
}));
jest.mock("expo-crypto", () => ({
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
  getRandomValues: (array) => jest.requireActual("node:crypto").getRandomValues(array),
}));
jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

// Animations end at once. Otherwise their frames would redraw outside `act`, after a test has moved on.
Object.defineProperty(Platform, "isDisableAnimations", { value: true });

// Cache entries otherwise leave timers running that keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// It still prints. As in the browser tests, an error on the console also fails the test.
const consoleError = jest.spyOn(console, "error");

beforeEach(() => {
  fakeApi.reset();
  fakeSocket.reset();
});

// In this order, because a screen that sees the connection return fetches again, after its test has ended.
afterEach(async () => {
  cleanup();
  queryClient.clear();
  setOnline(true);
  await AsyncStorage.clear();
  expect(consoleError.mock.calls.splice(0)).toEqual([]);
});

// Offline, the app keeps a timer to try the server again, and that would keep Jest's worker from exiting.
afterAll(() => expect(isOnline()).toBe(true));
