import { BackHandler, Platform, Text } from "react-native";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";

import { accountRoutes } from "@peer-rental/core/accounts";

import { ToastHost } from "@/components/ui/overlay/toast-host";
import { AppProviders } from "@/lib/app-providers";
import { queryClient } from "@/lib/query-client";
import { useSession } from "@/lib/session";
import { fakeApi } from "@/testing/fake-api";
import { addUser, records } from "@/testing/marketplace";
import { SAMPLE_USER } from "@/testing/render-screen";

import { SessionGate } from "./components/session-gate";

const keychain = jest.mocked(SecureStore);

function launch() {
  useSession.setState({ token: undefined });
  render(
    <AppProviders>
      <SessionGate>
        <Text>Inside</Text>
      </SessionGate>
      <ToastHost />
    </AppProviders>,
  );
}
function keep(token) {
  keychain.getItemAsync.mockImplementation(async (name) => (name === "session-token" ? token : null));
}
const tap = async (name) => userEvent.press(await screen.findByRole("button", { name }));
/** Welcome asks the server for the marketplace's name, and the answer must not come after the test has ended. */
async function seeWelcome() {
  await screen.findByText("Sign in or join");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

beforeEach(() => {
  jest.clearAllMocks();
  keychain.getItemAsync.mockResolvedValue(null);
  records.sessions.set("kept", addUser(SAMPLE_USER));
});

test("the token goes to the secure store, and travels as a bearer header", async () => {
  launch();
  await tap("Sign in or join");
  await userEvent.paste(screen.getByLabelText("Email or phone"), "renter@example.com");
  await tap("Send code");
  const code = await screen.findByLabelText("Code");
  await act(async () => fireEvent.changeText(code, "123456"));

  await screen.findByText("Inside");
  const token = [...records.sessions.keys()].at(-1);
  expect(keychain.setItemAsync).toHaveBeenCalledWith("session-token", token);
  expect(fakeApi.callsTo(accountRoutes.me)[0].headers.Authorization).toBe(`Bearer ${token}`);
});

test("a 401 clears the token and all else on the device, and returns to Welcome", async () => {
  keep("lapsed");
  await AsyncStorage.setItem("draft:profile", "{}");
  launch();

  await seeWelcome();
  expect(keychain.deleteItemAsync).toHaveBeenCalledWith("session-token");
  expect(await AsyncStorage.getItem("draft:profile")).toBeNull();
});

test("an absent server keeps the token and offers Retry", async () => {
  keep("kept");
  fakeApi.isReachable = false;
  launch();
  await screen.findByText("Retry");
  fakeApi.isReachable = true;
  await tap("Retry");

  await screen.findByText("Inside");
  expect(keychain.deleteItemAsync).not.toHaveBeenCalled();
});

test("a keychain that can't be read leads to Welcome", async () => {
  keychain.getItemAsync.mockRejectedValue(new Error("Could not decrypt"));
  launch();
  await seeWelcome();
  expect(screen.getByText("Look around")).toBeOnTheScreen();
  expect(keychain.getItemAsync).toHaveBeenCalledWith("session-token");
});

if (Platform.OS === "android") {
  test("the back button returns from Sign in to Welcome", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    launch();
    await tap("Sign in or join");
    expect(screen.queryByText("Sign in or join")).toBeNull();
    act(() => void listen.mock.lastCall[1]());
    expect(screen.getByText("Sign in or join")).toBeOnTheScreen();
  });
}
