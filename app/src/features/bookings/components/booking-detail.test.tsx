import { Linking, Platform } from "react-native";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { ApiError } from "@peer-rental/core/api";
import { bookingRoutes, receiptRoutes } from "@peer-rental/core/bookings";

import { fakeApi } from "@/testing/fake-api";
import { SAMPLE_USER, renderScreen } from "@/testing/render-screen";

import { BookingDetail } from "./booking-detail";

const ID = "00000000-0000-7000-8000-0000000000b1";
const SPAN = { start: "2027-06-03", end: "2027-06-05" };

function showBooking(fields) {
  const line = {
    ...SPAN,
    id: ID,
    title: "Utility trailer",
    status: "waiting",
    pickupTime: "2027-06-03T09:00",
    dueTime: "2027-06-05T18:00",
    pickup: { address: "12 Sample St #2 & rear" },
  };
  const booking = {
    ...SPAN,
    id: ID,
    owner: SAMPLE_USER,
    renter: SAMPLE_USER,
    subtotal: 12_000,
    deliveryFee: 0,
    total: 14_160,
    lines: [line],
    timeline: [],
    extensions: [],
    deadlines: {},
    actions: [],
    lateTimeAmount: null,
    ...fields,
  };
  fakeApi.on(receiptRoutes.read, () => ({
    side: fields.side,
    items: [],
    totalLabel: "Total",
    total: 0,
    movements: [],
    billTo: null,
    testMode: true,
  }));
  fakeApi.on(bookingRoutes.rivals, () => ({ count: 0, rivals: [] }));
  renderScreen(<BookingDetail booking={booking} onMessage={jest.fn()} isOpeningMessages={false} />);
  return screen.findByText("Total");
}

async function press(name: string) {
  const buttons = await screen.findAllByRole("button", { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

test("the pickup address opens in the phone's own maps", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await showBooking({ side: "renter", status: "approved" });
  await press("Open in Maps");
  const scheme = Platform.OS === "ios" ? "maps" : "geo";
  expect(openURL).toHaveBeenCalledWith(`${scheme}:0,0?q=12%20Sample%20St%20%232%20%26%20rear`);
});

test("an approval that gets no answer is retried under the same key", async () => {
  const answers = [
    new ApiError(504, "unknown", "The bank hasn't answered."),
    new ApiError(402, "declined", "Card declined."),
  ];
  fakeApi.on(bookingRoutes.approve, () => Promise.reject(answers.shift()));
  await showBooking({ side: "owner", status: "requested", actions: ["approve", "decline"] });

  await press("Approve");
  await screen.findByText(/is charged \$141\.60/);
  await press("Approve");
  await press("Retry");
  await screen.findByText("Card declined.");

  const keys = fakeApi.callsTo(bookingRoutes.approve).map(({ headers }) => headers["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
