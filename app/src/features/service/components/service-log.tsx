import { useState } from "react";
import { StyleSheet } from "react-native";

import type { ServiceRecord } from "@peer-rental/core/service";

import { PagedList } from "@/components/screens/paged-list";
import type { NothingHereProps } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { ChoiceChips } from "@/components/ui/form/choices";
import { Column } from "@/components/ui/stack";
import { ItemInput } from "@/features/calendar/components/item-input";
import { GUTTER } from "@/lib/theme";

import { type RecordView, useServiceRecords } from "../api/records";
import { RecordCard } from "./record-card";
import { RecordSheet } from "./record-sheet";

const VIEWS = [
  { value: "due", label: "To do" },
  { value: "history", label: "History" },
] as const;

const EMPTY: Record<RecordView, NothingHereProps> = {
  due: {
    icon: "wrench-outline",
    title: "No service is due",
    message: "Schedule a repair or a check, and its dates are blocked on the item's calendar.",
  },
  history: { icon: "history", title: "No history yet", message: "Work that you mark done is kept here." },
};

/** What is due on the owner's items, and what has been done. */
export function ServiceLog(opensWith: { listingId?: string }) {
  const [listingId, setListingId] = useState(opensWith.listingId);
  const [view, setView] = useState<RecordView>("due");
  const [editing, setEditing] = useState<{ record?: ServiceRecord } | null>(null);
  const records = useServiceRecords(view, listingId);

  return (
    <>
      <Column style={styles.filters}>
        <ItemInput allowsAll label="Service of" value={listingId} onChange={setListingId} />
        <ChoiceChips label="Records" choices={VIEWS} value={view} onChange={setView} />
      </Column>
      <Column style={styles.list}>
        <PagedList
          query={records}
          empty={EMPTY[view]}
          renderItem={(record) => <RecordCard key={record.id} record={record} onEdit={() => setEditing({ record })} />}
        />
      </Column>
      <ActionBar primary={{ icon: "plus", label: "Schedule service", onPress: () => setEditing({}) }} />
      {editing && (
        <RecordSheet
          {...editing}
          listingId={listingId}
          onSaved={editing.record ? undefined : () => setView("due")}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingTop: GUTTER }, list: { flex: 1 } });
