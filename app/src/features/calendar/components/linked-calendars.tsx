import { useState } from "react";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Column, Row } from "@/components/ui/stack";
import { Heading, Muted, ProblemText } from "@/components/ui/typography";
import { messageOf } from "@/lib/api-client";

import { useCalendarSources, useFeedAddresses, useUploadCalendar } from "../api/feeds";
import { useUnits } from "../api/units";
import { FeedAddressCard } from "./feed-address-card";
import { LinkSheet } from "./link-sheet";
import { SourceCard } from "./source-card";
import { UnitChip } from "./unit-chip";

export function LinkedCalendars({ listingId }: { listingId: string }) {
  const sources = useCalendarSources(listingId);
  const addresses = useFeedAddresses(listingId);
  const upload = useUploadCalendar(listingId);
  const [isLinking, setIsLinking] = useState(false);
  const units = useUnits(listingId).data?.items ?? [];
  const [unitId, setUnitId] = useState<string | null>(null);

  return (
    <Loaded query={sources}>
      {({ items }) => (
        <>
          <ScrollBody gap={24}>
            <Column>
              <Heading>Coming in</Heading>
              <Muted>
                {items.length > 0
                  ? "Events in these calendars block this listing."
                  : "Is this item offered elsewhere too? Link that calendar or upload its file, and its events block this listing."}
              </Muted>
              {items.map((source) => (
                <SourceCard key={source.id} source={source} />
              ))}
            </Column>
            <Column>
              <Heading>Going out</Heading>
              <Muted>
                Add an address to another calendar to see your bookings there. Anyone who has it can read them.
              </Muted>
              {units.length > 1 && (
                <Row>
                  <UnitChip units={units} shown={units.find(({ id }) => id === unitId)} onShow={setUnitId} />
                </Row>
              )}
              <Loaded query={addresses}>
                {(found) =>
                  (["listing", "fleet"] as const).map((scope) => (
                    <FeedAddressCard
                      key={scope}
                      listingId={listingId}
                      scope={scope}
                      address={scope === "listing" && unitId ? `${found.listing}?unit=${unitId}` : found[scope]}
                    />
                  ))
                }
              </Loaded>
            </Column>
          </ScrollBody>
          <ActionBar
            secondary={{ label: "Upload a file", busy: upload.isUploading, onPress: upload.pick }}
            primary={{ label: "Link a calendar", onPress: () => setIsLinking(true) }}
          >
            {upload.error && <ProblemText>{messageOf(upload.error)}</ProblemText>}
          </ActionBar>
          {isLinking && <LinkSheet listingId={listingId} onClose={() => setIsLinking(false)} />}
        </>
      )}
    </Loaded>
  );
}
