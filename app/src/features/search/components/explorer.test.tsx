import { Linking } from "react-native";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import { searchRoutes } from "@peer-rental/core/search";

import { queryClient } from "@/lib/query-client";
import { switchSession } from "@/lib/session";
import { fakeApi } from "@/testing/fake-api";
import { SAMPLE_USER, renderScreen } from "@/testing/render-screen";

import { useKeptSearch } from "../kept-search";
import { Explorer } from "./explorer";

jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const HOME = { lat: SAMPLE_USER.lat, lng: SAMPLE_USER.lng };
const lastSearch = () => fakeApi.callsTo(searchRoutes.find).at(-1)?.query;

beforeEach(() => switchSession(null));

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
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await screen.findByText("No equipment nearby yet — widen the radius.");
});

describe("after a restart", () => {
  const refinements = { radius: 50, start: "2027-06-03", end: "2027-06-05" };

  beforeEach(async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    const state = { text: "saws", category: "tools", refinements, asMap: false, prefersHome: false };
    await AsyncStorage.setItem("explore:search", JSON.stringify({ state, version: 0 }));
    await useKeptSearch.persist.rehydrate();
  });

  test("the kept search runs, even if the server can't say what day it is", async () => {
    fakeApi.on(searchRoutes.remedy, () => ({ cause: "filters", filters: ["dates"], radius: null }));
    renderScreen(<Explorer />);
    await screen.findByText("What is booked on Jun 3–5 is left out.");
    expect(lastSearch()).toMatchObject({ q: "saws", category: "tools", ...refinements });
  });

  test("the next person to sign in sees none of it", async () => {
    await switchSession(null);
    expect(await AsyncStorage.getItem("explore:search")).toBeNull();
    renderScreen(<Explorer />);
    await screen.findByText("No equipment nearby yet — widen the radius.");
    expect(lastSearch()).toEqual({ ...HOME, radius: 25, limit: expect.any(Number) });
  });
});
