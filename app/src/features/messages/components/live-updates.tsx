import { useEffect } from "react";

import { TOPICS } from "@peer-rental/core/api";

import { useMe } from "@/features/accounts/api/account";
import { refreshTopics } from "@/lib/query-client";
import { useSession } from "@/lib/session";
import { keepSocketOpen, onFrame } from "@/lib/socket";

import { deliverOutbox } from "../deliver-outbox";

/** Keeps what is on screen up to date, and the outbox moving, for as long as someone is signed in. */
export function LiveUpdates() {
  const token = useSession((session) => session.token);
  const userId = useMe().id;

  useEffect(() => {
    if (!token) return;
    const stops = [
      onFrame("ready", () => void refreshTopics(TOPICS)),
      // Any change may move a badge.
      onFrame("changed", ({ topics }) => void refreshTopics([...topics, "notices"])),
      onFrame("msg", () => void refreshTopics(["messages", "notices"])),
      deliverOutbox(userId),
      keepSocketOpen(token),
    ];
    return () => stops.forEach((stop) => stop());
  }, [token, userId]);

  return null;
}
