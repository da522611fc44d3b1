import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { DEFAULT_RULES, MAX_FEED_BYTES, calendarRoutes, feedRoutes } from "@peer-rental/core/calendar";

import { fakeApi } from "@/testing/fake-api";
import { renderScreen } from "@/testing/render-screen";

import { FleetCalendar } from "./components/fleet-calendar";
import { FOR_THUMBS } from "./components/fleet-geometry";
import { LinkedCalendars } from "./components/linked-calendars";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: function File(uri) {
    return { text: async () => `contents of ${uri}` };
  },
}));

const idOf = (number: number) => `00000000-0000-7000-8000-${String(number).padStart(12, "0")}`;

test("a held finger drags across the fleet, of which only the rows near the view exist", async () => {
  const items = Array.from({ length: 200 }, (_, row) => ({
    ...{ listingId: idOf(row), title: `Item ${row}`, photo: null, active: true, hourly: false },
    ...{ category: "tools", units: [{ id: idOf(row), name: "#1" }] },
    tariff: { rateHour: null, rateDay: 4000, rateWeek: null, rateMonth: null, weekdayRates: {}, datePrices: [] },
    ...{ rules: DEFAULT_RULES, blocks: [], requests: [], turnarounds: [] },
  }));
  const range = { today: "2027-06-01", from: "2027-06-01", to: "2027-08-29" };
  fakeApi.on(calendarRoutes.fleet, () => ({ ...range, handovers: [], items, nextCursor: null }));
  renderScreen(<FleetCalendar renderServiceSheet={() => null} />);
  await screen.findByText("Item 0", {}, { timeout: 20_000 });
  expect(screen.queryByText("Item 50")).toBeNull();

  const { titleWidth, dayWidth, headingHeight, rowHeight } = FOR_THUMBS;
  const cell = (row, column) => ({ x: titleWidth + column * dayWidth + 5, y: headingHeight + row * rowHeight + 5 });
  await act(async () =>
    fireGestureHandler(getByGestureTestId("drag-to-select"), [
      { state: State.BEGAN, ...cell(1, 2) },
      { state: State.ACTIVE, ...cell(1, 2) },
      { state: State.ACTIVE, ...cell(3, 4) },
      { state: State.END, ...cell(3, 4) },
    ]),
  );
  expect(screen.getByText("Jun 3–5 · 3 days")).toBeTruthy();
  expect(screen.getByText("3 listings")).toBeTruthy();
}, 60_000);

test("a picked file is read and sent, unless it is too large", async () => {
  const source = {
    id: idOf(2),
    listingId: idOf(1),
    kind: "upload",
    name: "Uploaded file",
    url: null,
    lastReadAt: null,
  };
  fakeApi.on(feedRoutes.sources, () => ({ items: [], nextCursor: null }));
  fakeApi.on(feedRoutes.addresses, () => ({ listing: "first address", fleet: "second address" }));
  fakeApi.on(feedRoutes.upload, () => ({
    ...source,
    blockCount: 1,
    warning: null,
    awaitsConfirmation: false,
    clashes: [],
  }));
  renderScreen(<LinkedCalendars listingId={idOf(1)} />);

  async function pick(size: number) {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ assets: [{ name: "stays.ics", uri: "file:///stays.ics", size }] });
    fireEvent.press(await screen.findByText("Upload a file"));
  }
  await pick(MAX_FEED_BYTES + 1);
  await screen.findByText(/stays.ics is over 5 MB/);
  await pick(MAX_FEED_BYTES);
  await waitFor(() =>
    expect(fakeApi.callsTo(feedRoutes.upload)).toMatchObject([{ body: "contents of file:///stays.ics" }]),
  );
}, 60_000);
