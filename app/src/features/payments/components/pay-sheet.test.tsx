import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { type PaymentMethod, paymentRoutes } from "@peer-rental/core/payments";

import { setOnline } from "@/lib/network";
import { fakeApi } from "@/testing/fake-api";
import { renderScreen } from "@/testing/render-screen";

import { PaySheet } from "./pay-sheet";

const BANK: PaymentMethod = {
  id: "00000000-0000-7000-8000-00000000000b",
  kind: "bank",
  label: "Checking",
  isDefault: true,
};
const CARD: PaymentMethod = {
  id: "00000000-0000-7000-8000-00000000000c",
  kind: "card",
  label: "Card 1",
  isDefault: false,
};

function openSheet(saved: PaymentMethod[], cardsOnly = false) {
  const onPay = jest.fn();
  fakeApi.on(paymentRoutes.listMethods, () => ({ items: saved, nextCursor: null }));
  fakeApi.on(paymentRoutes.addMethod, () => {
    saved.push(CARD);
    return CARD;
  });
  renderScreen(
    <PaySheet visible title="Trailer" amount={14160} busy={false} onClose={jest.fn()} {...{ onPay, cardsOnly }} />,
  );
  return onPay;
}

const payButton = () => screen.getByRole("button", { name: "Pay $141.60" });

test("it pays with the default method, and not while offline", async () => {
  const onPay = openSheet([BANK, CARD]);
  await screen.findByRole("radio", { name: /Checking/, checked: true });
  fireEvent.press(payButton());
  expect(onPay).toHaveBeenCalledWith(BANK.id);

  act(() => setOnline(false));
  expect(payButton()).toBeDisabled();
  act(() => setOnline(true));
  await waitFor(() => expect(payButton()).toBeEnabled());
});

test("where only a card will do, it waits for one and takes the one that is added", async () => {
  const onPay = openSheet([BANK], true);
  const add = await screen.findByRole("button", { name: "Add a card" });
  expect(payButton()).toBeDisabled();

  fireEvent.press(add);
  fireEvent.press(await screen.findByRole("button", { name: "Save" }));
  await screen.findByRole("radio", { name: /Card 1/, checked: true });
  fireEvent.press(payButton());
  expect(onPay).toHaveBeenCalledWith(CARD.id);
});
