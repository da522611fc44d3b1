import { BOOKING_ACTIONS } from "@peer-rental/core/bookings";

import { arrangeActions } from "./arrange-actions";

test.each([
  ["owner", ["approve", "decline"], "approve", "decline"],
  ["owner", ["handover", "cancel", "reportProblem"], "handover", undefined],
  ["owner", ["handover", "return", "dropLine"], "handover", "return"],
  ["owner", ["return", "approveExtension", "declineExtension"], "approveExtension", "declineExtension"],
  ["renter", ["changeMethod", "cancel"], "changeMethod", "cancel"],
  ["renter", ["reportReturned", "extend", "reportProblem"], "reportReturned", "extend"],
] as const)("the %s's bar for %j leads with %s", (side, actions, primary, secondary) => {
  expect(arrangeActions({ side, actions: [...actions] })).toMatchObject({ primary, secondary });
});

test("every open action is offered exactly once", () => {
  const { primary, secondary, rest } = arrangeActions({ side: "owner", actions: [...BOOKING_ACTIONS] });
  expect([primary, secondary, ...rest].sort()).toEqual([...BOOKING_ACTIONS].sort());
});
