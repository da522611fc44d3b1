import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError, defineRoute, doneSchema } from "@peer-rental/core/api";

import { PillButton } from "@/components/ui/pill-button";
import { useSession } from "@/lib/session";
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

function PayButton() {
  const { mutate } = useApiMutation(pay);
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
