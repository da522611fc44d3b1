import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listingRoutes } from "@peer-rental/core/listings";

import { Loaded } from "@/components/screens/loaded";
import { OrderReview } from "@/features/checkout/components/order-review";
import { ListingEditor } from "@/features/listings/components/editor/listing-editor";
import { useProject } from "@/features/projects/api/projects";
import { AddItem } from "@/features/projects/components/add-item";

import { fakeApi } from "./fake-api";
import { addBooking, addListing, addMethod, addUser, records } from "./marketplace";
import { SAMPLE_USER, renderScreen } from "./render-screen";

// Each screen is drawn alone, so there is nowhere to go from it.
jest.mock("@/hooks/use-go", () => ({
  useGo: () => ({ goBack() {}, navigate() {}, replace() {}, reset() {} }),
  useOpenLink: () => () => {},
}));

const SPAN = { start: "2027-06-03", end: "2027-06-05" };
const SLOW = { timeout: 20_000 };

async function tap(name: string | RegExp) {
  const button = (await screen.findAllByRole("button", { name, disabled: false }, SLOW)).at(-1);
  await act(async () => fireEvent.press(button));
}

function Checkout() {
  return <Loaded query={useProject(records.projects[0].id)}>{(project) => <OrderReview project={project} />}</Loaded>;
}

async function addToProject(listing) {
  renderScreen(<AddItem listingId={listing.id} span={SPAN} />);
  await screen.findAllByText("$141.60", {}, SLOW);
  await tap("Add to project");
  await waitFor(() => expect(records.projects[0]?.items).toHaveLength(1));
  screen.unmount();
}

test("an item goes from a listing through a project to one request, even if the answer is lost", async () => {
  addMethod(SAMPLE_USER);
  await addToProject(addListing(addUser()));

  renderScreen(<Checkout />);
  await tap("Continue to payment");
  fakeApi.loseNextAnswer();
  await tap(/\$141\.60/);
  await tap("Retry");
  await screen.findByText("Nothing left to check out");
  expect(records.bookings).toMatchObject([{ status: "requested", subtotal: 12_000, total: 14_160 }]);
});

test("dates that someone else has booked since stop the checkout, with the reason on the line", async () => {
  const listing = addListing(addUser());
  await addToProject(listing);
  addBooking(addUser(), listing, { start: "2027-06-04", end: "2027-06-06" }, { status: "approved" });

  renderScreen(<Checkout />);
  await screen.findByText(/Booked Jun 4–6/);
  expect(screen.queryByRole("button", { name: "Continue to payment" })).toBeNull();
});

test("an edit of a listing sends only what changed", async () => {
  const listing = addListing(SAMPLE_USER);
  renderScreen(<ListingEditor id={listing.id} />, { isOwner: true, idVerified: true });
  const description = await screen.findByLabelText("Description", {}, SLOW);
  await act(async () => fireEvent.changeText(description, "Now with a ramp."));
  listing.rateDay = 5500;
  await tap("Save");

  await screen.findByText("Listing saved.");
  expect(fakeApi.callsTo(listingRoutes.update).map(({ body }) => body)).toEqual([{ description: "Now with a ramp." }]);
  expect(listing).toMatchObject({ description: "Now with a ramp.", rateDay: 5500 });
});
