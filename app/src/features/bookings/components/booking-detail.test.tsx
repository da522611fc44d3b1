import { Linking, Platform } from "react-native";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { ApiError } from "@peer-rental/core/api";
import { bookingRoutes } from "@peer-rental/core/bookings";

import { Loaded } from "@/components/screens/loaded";
import { fakeApi } from "@/testing/fake-api";
import { addBooking, addListing, addUser } from "@/testing/marketplace";
import { SAMPLE_USER, renderScreen } from "@/testing/render-screen";

import { useBooking } from "../api/bookings";
import { BookingDetail } from "./booking-detail";

const SPAN = { start: "2027-06-03", end: "2027-06-05" };

const Detail = ({ id }) => (
  <Loaded query={useBooking(id)}>
    {(booking) => <BookingDetail booking={booking} onMessage={jest.fn()} isOpeningMessages={false} />}
  </Loaded>
);

function showBooking({ id }) {
  renderScreen(<Detail id={id} />);
  return screen.findByText("Total", {}, { timeout: 20_000 });
}

const approvedRental = (span = SPAN) =>
  addBooking(SAMPLE_USER, addListing(addUser(), { pickupAddress: "12 Sample St #2 & rear" }), span, {
    status: "approved",
    paymentState: "paid",
  });

async function press(name: string) {
  const buttons = await screen.findAllByRole("button", { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

test("the pickup address opens in the phone's own maps", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await showBooking(approvedRental());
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
  await showBooking(addBooking(addUser(), addListing(addUser(SAMPLE_USER)), SPAN));

  await press("Approve");
  await screen.findByText(/is charged \$141\.60/);
  await press("Approve");
  await press("Retry");
  await screen.findByText("Card declined.");

  const keys = fakeApi.callsTo(bookingRoutes.approve).map(({ headers }) => headers["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("a late cancellation shows the refund first, and then the booking as cancelled", async () => {
  const booking = approvedRental({ start: "2027-05-04", end: "2027-05-06" });
  await showBooking(booking);
  await press("Cancel booking");
  await press("Cancel and refund $60.00");

  await screen.findByText(/This booking was cancelled/);
  expect(booking).toMatchObject({ status: "cancelled", refunded: 6000 });
});
