import type { FeedAddresses } from "@peer-rental/core/calendar";

import { SecretAddressCard } from "@/components/ui/secret-address-card";

import { useReplaceFeedAddress } from "../api/feeds";

const SUBJECTS = { listing: "This listing", fleet: "All your listings" };

interface FeedAddressCardProps {
  listingId: string;
  scope: keyof FeedAddresses;
  address: string;
}

export function FeedAddressCard({ listingId, scope, address }: FeedAddressCardProps) {
  const replacement = useReplaceFeedAddress();
  return (
    <SecretAddressCard
      title={SUBJECTS[scope]}
      address={address}
      users="Calendars that follow it"
      isReplacing={replacement.isPending}
      onReplace={() => replacement.mutate({ params: { id: listingId }, body: { scope } })}
    />
  );
}
