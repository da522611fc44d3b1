import { BackHandler, DeviceEventEmitter, Linking, Platform, StyleSheet } from "react-native";

import { act, fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";

import { App } from "@/app";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { leaveSession, useFirstLink } from "@/lib/session";
import { showToast } from "@/lib/toast";
import { addUser } from "@/testing/marketplace";
import { SAMPLE_USER, signIn } from "@/testing/render-screen";

const mockInsets = { top: 59, bottom: 34, left: 47, right: 21 };
jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual("react-native-safe-area-context/jest/mock").default,
  useSafeAreaInsets: () => mockInsets,
}));

// Jest can't run the `import()` of a lazy screen, so these stand in for them in the real navigators.
jest.mock("./screens", () => {
  const { Screen } = jest.requireActual("@/components/screens/screen");
  const { ScrollBody } = jest.requireActual("@/components/screens/scroll-body");
  const { ActionBar } = jest.requireActual("@/components/ui/action-bar");
  const { FilledInput } = jest.requireActual("@/components/ui/form/text-field");
  const { MoreMenu } = jest.requireActual("@/components/ui/overlay/more-menu");
  const Home = () => <Screen title="Home page" />;
  const Listing = ({ route }) => (
    <Screen title={`Listing ${route.params.id}`}>
      <ScrollBody>
        <FilledInput label="Note" />
        <MoreMenu subject="the trailer" choices={[{ icon: "share", label: "Share", onPress() {} }]} />
      </ScrollBody>
      <ActionBar primary={{ label: "Save", onPress() {} }} />
    </Screen>
  );
  const Shop = ({ route }) => <Screen title={`Shop ${route.params.slug}`} />;
  const Booking = ({ route }) => <Screen title={`Booking ${route.params.id}`} />;
  return { HOME_SCREENS: { Explore: Home, Messages: Home }, SCREENS: { Listing, ListingReviews: Home, Shop, Booking } };
});

const lineOf = (node) => (node ? [node, ...lineOf(node.parent)] : []);
const stylesAround = (node) => lineOf(node).map(({ props }) => StyleSheet.flatten(props.style));
const button = (name) => screen.getByRole("button", { name });
const pressBack = () => act(async () => void DeviceEventEmitter.emit("hardwareBackPress"));
// An iPhone has no back button, so there the test does not exist.
const onAndroid = (name, body) => Platform.OS === "android" && test(name, body);

async function openListing(link = "peerrental://app/messages/listing/7") {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(link);
  jest.mocked(getItemAsync).mockImplementation(async (name) => (name === "session-token" ? "test-token" : null));
  signIn();
  render(<App />);
  await screen.findByText("Listing 7", {}, { timeout: 20_000 });
}

test.each([
  "peerrental://app/messages/listing/7",
  "http://localhost:4000/app/explore/listing/7",
  "http://localhost:4000/l/7?from=a-friend",
])("%s opens its screen, with a way back", async (link) => {
  await openListing(link);
  await userEvent.press(button("Back"));
  expect(screen.queryByText("Listing 7")).toBeNull();
  expect(screen.getByText("Home page")).toBeVisible();
});

describe("a link that is tapped while signed out", () => {
  const listeners = new Set<(event: { url: string }) => void>();
  const tapLink = (url) => act(async () => listeners.forEach((listener) => listener({ url })));
  const appears = (text) => screen.findByText(text, {}, { timeout: 20_000 });

  async function launch(link = null) {
    await leaveSession();
    useFirstLink.setState({ link: undefined });
    addUser(SAMPLE_USER);
    jest.mocked(getItemAsync).mockResolvedValue(null);
    jest.spyOn(Linking, "getInitialURL").mockResolvedValue(link);
    jest.spyOn(Linking, "addEventListener").mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    render(<App />);
    await act(async () => {});
  }

  async function enterCode() {
    await userEvent.press(button("Sign in or join"));
    await userEvent.paste(screen.getByLabelText("Email or phone"), SAMPLE_USER.contact);
    await userEvent.press(button("Send code"));
    const code = await screen.findByLabelText("Code");
    await act(async () => fireEvent.changeText(code, "123456"));
  }

  test("opens a listing or a storefront at once, at launch or later", async () => {
    await launch("http://localhost:4000/l/7");
    await appears("Listing 7");
    await tapLink("http://localhost:4000/s/oak-hill");
    await appears("Shop oak-hill");
    await userEvent.press(button("Back"));
    expect(screen.getByText("Home page")).toBeVisible();
  });

  test("waits on Welcome if it needs an account, and opens after signing in", async () => {
    await launch();
    await appears("Look around");
    await tapLink("http://localhost:4000/app/messages/booking/9");
    await enterCode();
    await appears("Booking 9");

    await tapLink("http://localhost:4000/s/oak-hill");
    await appears("Shop oak-hill");
  });
});

test("the header, the tab bar and a sheet keep clear of the status bar, the home bar and the sides", async () => {
  await openListing();
  expect(stylesAround(screen.getByText("Listing 7"))).toContainEqual(expect.objectContaining({ paddingTop: 59 }));
  expect(stylesAround(screen.getByText("My Listings"))).toContainEqual(expect.objectContaining({ height: 56 + 34 }));

  await userEvent.press(button("More for the trailer"));
  expect(stylesAround(button("Share"))).toContainEqual(expect.objectContaining({ paddingBottom: 34 + 8 }));
  expect(stylesAround(button("Share"))).toContainEqual(expect.objectContaining({ paddingLeft: 47, paddingRight: 21 }));
});

test("the action bar and a sheet ride on the keyboard, and the focused field is scrolled clear of both", async () => {
  await openListing();
  const avoidsKeyboard = (node) => lineOf(node).find(({ props }) => props.behavior === "padding")?.props;
  expect(avoidsKeyboard(button("Save"))).toMatchObject({ automaticOffset: true });

  const { props: body } = lineOf(screen.getByLabelText("Note")).find(({ props }) => props.bottomOffset);
  expect(body.bottomOffset).toBeGreaterThan(44 + 2 * 8);
  expect(body.keyboardShouldPersistTaps).toBe("handled");

  await userEvent.press(button("More for the trailer"));
  expect(avoidsKeyboard(button("Share"))).toBeDefined();
});

test("a toast is drawn over an open sheet", async () => {
  await openListing();
  await userEvent.press(button("More for the trailer"));
  await act(async () => showToast("Not saved"));
  const drawn = screen.getAllByText(/^(Share|Not saved)$/, { includeHiddenElements: true });
  expect(drawn.map(({ props }) => props.children)).toEqual(["Share", "Not saved"]);
});

onAndroid("the back button closes a dialog, then a sheet, then the screen, and only then the app", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  await openListing("peerrental://app/explore/listing/7");
  await userEvent.press(button("More for the trailer"));
  await act(async () => void askToConfirm({ title: "Really?", message: "It is final.", confirmLabel: "Yes" }));

  await pressBack();
  expect(screen.queryByText("Really?")).toBeNull();
  expect(button("Share")).toBeVisible();

  await pressBack();
  expect(screen.queryByText("Share")).toBeNull();
  expect(screen.getByText("Listing 7")).toBeVisible();

  await pressBack();
  await waitFor(() => expect(screen.queryByText("Listing 7")).toBeNull());
  expect(exitApp).not.toHaveBeenCalled();

  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
