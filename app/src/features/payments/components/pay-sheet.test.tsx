import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { setOnline } from "@/lib/network";
import { addMethod, records } from "@/testing/marketplace";
import { SAMPLE_USER, renderScreen } from "@/testing/render-screen";

import { PaySheet } from "./pay-sheet";

function openSheet(tokens: string[], cardsOnly = false) {
  const onPay = jest.fn();
  for (const token of tokens) addMethod(SAMPLE_USER, token);
  renderScreen(
    <PaySheet visible title="Trailer" amount={14160} busy={false} onClose={jest.fn()} {...{ onPay, cardsOnly }} />,
  );
  return onPay;
}

const payButton = () => screen.getByRole("button", { name: "Pay $141.60" });

test("it pays with the default method, and not while offline", async () => {
  const onPay = openSheet(["bank_ok", "card_ok"]);
  await screen.findByRole("radio", { name: /Checking/, checked: true });
  fireEvent.press(payButton());
  expect(onPay).toHaveBeenCalledWith(records.methods[0].id);

  act(() => setOnline(false));
  expect(payButton()).toBeDisabled();
  act(() => setOnline(true));
  await waitFor(() => expect(payButton()).toBeEnabled());
});

test("where only a card will do, it waits for one and takes the one that is added", async () => {
  const onPay = openSheet(["bank_ok"], true);
  const add = await screen.findByRole("button", { name: "Add a card" });
  expect(payButton()).toBeDisabled();

  fireEvent.press(add);
  fireEvent.press(await screen.findByRole("button", { name: "Save" }));
  await screen.findByRole("radio", { name: /Card ending/, checked: true });
  fireEvent.press(payButton());
  expect(onPay).toHaveBeenCalledWith(records.methods[1].id);
});
