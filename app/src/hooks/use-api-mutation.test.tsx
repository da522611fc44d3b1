import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError, defineRoute, doneSchema } from "@peer-rental/core/api";

import { PillButton } from "@/components/ui/pill-button";
import { callApi } from "@/lib/api-client";
import { switchSession, useSession } from "@/lib/session";
import { fakeApi } from "@/testing/fake-api";
import { renderScreen } from "@/testing/render-screen";

import { useApiMutation } from "./use-api-mutation";

const pay = defineRoute({
  method: "POST",
  path: "/pay",
  topic: "payments",
  summary: "Pay",
  movesMoney: true,
  response: doneSchema,
});

function PayButton({ onPaid = () => {} }) {
  const { mutate } = useApiMutation(pay, { onSuccess: onPaid });
  return <PillButton label="Pay" onPress={() => mutate({})} />;
}

const keysSent = () => fakeApi.callsTo(pay).map((call) => call.headers["Idempotency-Key"]);

test("a payment keeps its key while the outcome is unknown, and gets a new one after an answer", async () => {
  fakeApi.on(pay, () => Promise.reject(new ApiError(504, "unknown", "The bank didn't answer.")));
  renderScreen(<PayButton />);
  fireEvent.press(screen.getByRole("button", { name: "Pay" }));
  const retry = await screen.findByRole("button", { name: "Retry" });

  fakeApi.on(pay, () => Promise.reject(new ApiError(402, "declined", "The card was declined.")));
  fireEvent.press(retry);
  await screen.findByText("The card was declined.");
  fireEvent.press(screen.getByRole("button", { name: "Pay" }));
  await waitFor(() => expect(keysSent()).toHaveLength(3));

  const [first, retried, fresh] = keysSent();
  expect(retried).toBe(first);
  expect(fresh).not.toBe(first);
});

test("a 401 ends the session", async () => {
  fakeApi.on(pay, () => Promise.reject(new ApiError(401, "unauthorized", "Sign in to continue.")));
  renderScreen(<PayButton />);
  fireEvent.press(screen.getByRole("button", { name: "Pay" }));
  await waitFor(() => expect(useSession.getState().token).toBeNull());
  expect(fakeApi.callsTo(pay)).toHaveLength(1);
});

test("the key outlives the screen and the app's memory", async () => {
  fakeApi.on(pay, () => Promise.reject(new ApiError(504, "unknown", "The bank didn't answer.")));
  await expect(callApi(pay, {})).rejects.toThrow("The bank didn't answer.");
  const [name] = await AsyncStorage.getAllKeys();
  expect(await AsyncStorage.getItem(name)).toBe(keysSent()[0]);

  await switchSession("test-token");
  await AsyncStorage.setItem(name, "stored-before-the-restart");
  fakeApi.on(pay, () => Promise.reject(new ApiError(429, "slow_down", "Too many requests.")));
  await expect(callApi(pay, {})).rejects.toThrow("Too many requests.");
  fakeApi.on(pay, () => ({}));
  await callApi(pay, {});
  expect(keysSent().slice(1)).toEqual(["stored-before-the-restart", "stored-before-the-restart"]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a double tap acts once, and a later tap acts again", async () => {
  const onPaid = jest.fn();
  fakeApi.on(pay, () => ({}));
  renderScreen(<PayButton onPaid={onPaid} />);
  fireEvent.press(screen.getByRole("button", { name: "Pay" }));
  fireEvent.press(screen.getByRole("button", { name: "Pay" }));
  await waitFor(() => expect(onPaid).toHaveBeenCalled());
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  expect([onPaid.mock.calls.length, keysSent().length]).toEqual([1, 1]);

  fireEvent.press(screen.getByRole("button", { name: "Pay" }));
  await waitFor(() => expect(onPaid).toHaveBeenCalledTimes(2));
  expect(new Set(keysSent()).size).toBe(2);
});
