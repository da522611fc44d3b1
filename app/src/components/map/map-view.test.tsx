import { Platform } from "react-native";

import { fireEvent, screen } from "@testing-library/react-native";
import Constants from "expo-constants";

import { renderScreen } from "@/testing/render-screen";

import { MapView } from "./map-view";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

const setKey = (hasKey: boolean) =>
  (Constants.expoConfig = { extra: { hasMapsKey: { ios: !hasKey, android: !hasKey, [Platform.OS]: hasKey } } });
const centre = { lat: 30.25, lng: -97.75 };

test("with a key it is Google's map, which reports presses on pins and on itself", () => {
  setKey(true);
  const [onPinPress, onMapPress] = [jest.fn(), jest.fn()];
  const pins = [{ ...centre, id: "trailer", label: "$40" }];
  const circles = [{ ...centre, id: "fence", miles: 2 }];
  renderScreen(<MapView label="Map" miles={25} {...{ centre, pins, circles, onPinPress, onMapPress }} />);

  const map = screen.getByTestId("native-map");
  expect(map.props.provider).toBe("google");
  expect(map.props.initialRegion.latitudeDelta).toBeCloseTo(0.724, 2);
  expect(screen.getByTestId("native-circle").props.radius).toBeCloseTo(3218.7, 1);

  const coordinate = { latitude: 30, longitude: -97 };
  fireEvent.press(screen.getByText("$40"));
  fireEvent.press(map, { nativeEvent: { action: "marker-press", coordinate } });
  fireEvent.press(map, { nativeEvent: { coordinate } });
  expect(onPinPress.mock.calls).toEqual([["trailer"]]);
  expect(onMapPress.mock.calls).toEqual([[{ lat: 30, lng: -97 }]]);
});

test("without a key, Google's map is never started", () => {
  setKey(false);
  renderScreen(<MapView label="Map" centre={centre} miles={25} />);
  if (Platform.OS === "ios") {
    expect(screen.getByTestId("native-map").props.provider).toBeUndefined();
  } else {
    expect(screen.queryByTestId("native-map")).toBeNull();
    expect(screen.getByText(/map isn’t available/)).toBeOnTheScreen();
  }
});
