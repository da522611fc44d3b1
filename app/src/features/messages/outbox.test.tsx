import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { notFound } from "@peer-rental/core/api";
import { messageRoutes } from "@peer-rental/core/messages";
import { HEARTBEAT_MS } from "@peer-rental/core/realtime";

import { OfflineBanner } from "@/components/screens/offline-banner";
import { leaveSession } from "@/lib/session";
import { fakeApi } from "@/testing/fake-api";
import { fakeSocket } from "@/testing/fake-socket";
import { SAMPLE_USER, renderScreen } from "@/testing/render-screen";

import { ConversationView } from "./components/conversation-view";
import { LiveUpdates } from "./components/live-updates";
import { enqueue, useOutbox } from "./outbox";
import { standInFor } from "./stand-in";

const ID = "00000000-0000-7000-8000-0000000000c1";
const WAITING = "Waiting for connection";

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const sentTexts = () => fakeSocket.received.map(({ text }) => text);

async function write(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  fireEvent.press(screen.getByLabelText("Send"));
  await pass();
}

async function acknowledge() {
  const id = `00000000-0000-7000-8000-00000000010${fakeSocket.received.length}`;
  const stored = { ...fakeSocket.received.at(-1), id, senderId: SAMPLE_USER.id, createdAt: "2027-05-03T15:00:00Z" };
  act(() => fakeSocket.push(stored));
  await pass();
}

async function setReachable(isReachable) {
  fakeApi.isReachable = fakeSocket.isReachable = isReachable;
  if (!isReachable) act(() => fakeSocket.drop());
  await pass(isReachable ? 2000 : 0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  useOutbox.setState({ queue: [], arrivals: [] });
  fakeApi.on(messageRoutes.history, () => ({ items: [], nextCursor: null }));
  renderScreen(
    <>
      <LiveUpdates />
      <OfflineBanner />
      <ConversationView id={ID} conversation={undefined} onSuggestionTaken={jest.fn()} />
    </>,
  );
  await pass();
});
afterEach(() => jest.useRealTimers());

test("acceptance 10: offline, messages wait in storage, and then go one at a time in order", async () => {
  await setReachable(false);
  await write("First");
  await write("Second");
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getAllByText(WAITING)).toHaveLength(2);
  expect(JSON.parse(await AsyncStorage.getItem("outbox")).state.queue).toHaveLength(2);

  await setReachable(true);
  expect(screen.queryByText(/You’re offline/)).toBeNull();
  expect(sentTexts()).toEqual(["First"]);
  await acknowledge();
  await acknowledge();
  expect(sentTexts()).toEqual(["First", "Second"]);
  expect(screen.getAllByText(/· Sent/)).toHaveLength(2);
  expect(useOutbox.getState().queue).toEqual([]);
});

test("first questions written offline start their conversations, and one about a vanished listing is kept", async () => {
  const [listingId, goneId] = [SAMPLE_USER.id, ID];
  fakeApi.on(messageRoutes.start, ({ body }) => {
    if (body.listingId === goneId) throw notFound("listing");
    const empty = { bookingId: null, photo: null, lastMessage: null, unread: 0, readByOtherUpTo: null };
    return { ...empty, id: ID, listingId, title: "Trailer", other: SAMPLE_USER };
  });
  await setReachable(false);
  act(() => {
    enqueue(standInFor({ listingId: goneId }), { text: "Still there?", photoUrls: [] });
    enqueue(standInFor({ listingId }), { text: "Is it free?", photoUrls: [] });
  });

  await setReachable(true);
  expect(fakeSocket.received).toMatchObject([{ conversationId: ID, text: "Is it free?" }]);
  await acknowledge();
  expect(useOutbox.getState().queue).toMatchObject([
    { text: "Still there?", problem: expect.stringContaining("listing") },
  ]);
});

test("a message that gets no answer goes again with the same clientId", async () => {
  await write("Anyone there?");
  await pass(11_000);
  expect(sentTexts()).toEqual(["Anyone there?", "Anyone there?"]);
  const [first, second] = fakeSocket.received;
  expect(second).toEqual(first);
  await acknowledge();
  expect(screen.getAllByText("Anyone there?")).toHaveLength(1);
});

test("a refused message says why, lets the next one past, and can be sent again", async () => {
  await write("Refused");
  await write("Next");
  const { clientId } = fakeSocket.received[0];
  act(() => fakeSocket.push({ type: "error", clientId, code: "invalid", message: "A photo is gone.", errors: [] }));
  expect(screen.getByText("Not sent. A photo is gone.")).toBeOnTheScreen();
  await acknowledge();

  fireEvent.press(screen.getByLabelText("Send again"));
  expect(sentTexts()).toEqual(["Refused", "Next", "Refused"]);
});

test("signing out empties the queue, so that the next user sends none of it", async () => {
  await setReachable(false);
  await write("Private");
  expect(await AsyncStorage.getItem("outbox")).toContain("Private");
  screen.unmount();
  await leaveSession();
  expect(useOutbox.getState().queue).toEqual([]);
  expect(await AsyncStorage.getItem("outbox")).toBeNull();
});

test("a live socket is left alone, and a silent one is replaced and caught up", async () => {
  const fetches = () => fakeApi.callsTo(messageRoutes.history).length;
  const atStart = fetches();
  for (let beats = 0; beats < 4; beats++) {
    await pass(HEARTBEAT_MS);
    fakeSocket.push({ type: "heartbeat" });
  }
  expect(fetches()).toBe(atStart);
  await pass(3 * HEARTBEAT_MS);
  expect(fetches()).toBe(atStart + 1);
});

test("a socket that can't connect doesn't make the app offline while the server answers", async () => {
  fakeSocket.isReachable = false;
  act(() => fakeSocket.drop());
  await write("Later");
  await pass(30_000);
  expect(screen.queryByText(/You’re offline/)).toBeNull();
  expect(screen.getByText(WAITING)).toBeOnTheScreen();
});

test("a phone's composer offers the camera", () => {
  expect(screen.getByLabelText("Take a photo")).toBeOnTheScreen();
});

test("what another account left in the queue is dropped, and never sent", async () => {
  screen.unmount();
  const left = { clientId: "left", conversationId: ID, text: "Someone else's", photoUrls: [] };
  useOutbox.setState({ senderId: ID, queue: [left] });
  renderScreen(<LiveUpdates />);
  await pass(2000);
  expect([sentTexts(), useOutbox.getState().queue]).toEqual([[], []]);
  expect(screen.getByText(/last account on this device/)).toBeOnTheScreen();
});
