import { BOOKING_ACTIONS } from "@peer-rental/core/bookings";

import { arrangeActions } from "./arrange-actions";

const lines = [{ status: "waiting" as const, pickupAt: "2027-06-03T14:00:00Z" }];
const now = "2027-06-02T14:00:00Z";

test.each([
  ["owner", ["approve", "decline"], "approve", "decline"],
  ["owner", ["handover", "cancel", "reportProblem"], "handover", undefined],
  ["owner", ["handover", "return", "dropLine"], "handover", "return"],
  ["owner", ["return", "approveExtension", "declineExtension"], "approveExtension", "declineExtension"],
  ["renter", ["changeMethod", "cancel"], "changeMethod", "cancel"],
  ["renter", ["reportReturned", "extend", "reportProblem"], "reportReturned", "extend"],
] as const)("the %s's bar for %j leads with %s", (side, actions, primary, secondary) => {
  expect(arrangeActions({ side, lines, now, actions: [...actions] })).toMatchObject({ primary, secondary });
});

test("every open action is offered exactly once", () => {
  const { primary, secondary, rest } = arrangeActions({ side: "owner", lines, now, actions: [...BOOKING_ACTIONS] });
  expect([primary, secondary, ...rest].sort()).toEqual([...BOOKING_ACTIONS].sort());
});

test("the handover stays in the menu until the day before pickup", () => {
  const early = arrangeActions({ side: "owner", lines, now: "2027-06-02T13:59:00Z", actions: ["handover", "cancel"] });
  expect(early).toEqual({ primary: undefined, secondary: undefined, rest: ["handover", "cancel"] });
});
