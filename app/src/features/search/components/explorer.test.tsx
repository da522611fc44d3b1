import { Linking } from "react-native";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import { searchRoutes } from "@peer-rental/core/search";

import { fakeApi } from "@/testing/fake-api";
import { SAMPLE_USER, renderScreen } from "@/testing/render-screen";

import { Explorer } from "./explorer";

jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const HOME = { lat: SAMPLE_USER.lat, lng: SAMPLE_USER.lng };
const lastSearch = () => fakeApi.callsTo(searchRoutes.find).at(-1)?.query;

beforeEach(() => fakeApi.on(searchRoutes.find, () => ({ items: [], nextCursor: null })));

test("with location denied it searches from the ZIP code, and can lead to Settings", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  renderScreen(<Explorer />);
  await screen.findByText("No equipment nearby yet — widen the radius.");
  expect(lastSearch()).toMatchObject({ ...HOME, radius: 25 });

  fireEvent.press(screen.getByText("Use my location"));
  fireEvent.press(await screen.findByText("Open settings"));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

test("results don't wait for the permission prompt, and move once it is granted", async () => {
  let answer;
  requestForegroundPermissionsAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 39.73924, longitude: -104.99025 } });
  renderScreen(<Explorer />);
  await waitFor(() => expect(lastSearch()).toMatchObject(HOME));

  await act(async () => answer({ granted: true }));
  await waitFor(() => expect(lastSearch()).toMatchObject({ lat: 39.739, lng: -104.99 }));
  fireEvent.press(screen.getByText("Use ZIP 78704"));
  await screen.findByText("Within 25 mi of Austin, TX");
});
