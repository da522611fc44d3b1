import type { Person } from "@peer-rental/core/accounts";

import { PagedList } from "@/components/screens/paged-list";
import { PillButton } from "@/components/ui/pill-button";
import { PersonLine } from "@/components/ui/portrait";
import { TintedCard } from "@/components/ui/tinted-card";

import { useBlockedPeople, useUnblock } from "../api/blocking";

function BlockedPerson({ person }: { person: Person }) {
  const { unblock, isPending } = useUnblock(person);
  return (
    <TintedCard>
      <PersonLine person={person}>
        <PillButton
          kind="outlined"
          label="Unblock"
          spokenLabel={`Unblock ${person.displayName}`}
          busy={isPending}
          onPress={unblock}
        />
      </PersonLine>
    </TintedCard>
  );
}

export const BlockedList = () => (
  <PagedList
    query={useBlockedPeople()}
    renderItem={(person) => <BlockedPerson person={person} />}
    empty={{
      icon: "account-cancel-outline",
      title: "You haven't blocked anyone",
      message: "To block someone, open their profile and choose Block from its menu.",
    }}
  />
);
