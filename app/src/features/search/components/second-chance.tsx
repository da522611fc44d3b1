import { type Booking, titleOf } from "@peer-rental/core/bookings";
import type { NewItem } from "@peer-rental/core/projects";
import { timedSpanSchema } from "@peer-rental/core/time";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { PillButton } from "@/components/ui/pill-button";
import { Heading, Muted } from "@/components/ui/typography";
import { ListingCard } from "@/features/listings/components/listing-card";
import { useStartProject } from "@/features/projects/api/projects";
import { useGo } from "@/hooks/use-go";
import { useServerStatus } from "@/hooks/use-server-status";

import { useSimilar } from "../api/search";
import { useOrigin } from "../use-origin";

type Line = Booking["lines"][number];

/** Dates that have begun would match nothing, so then any dates do. */
function SimilarTo({ line, now }: { line: Line; now: string }) {
  const go = useGo();
  const { origin } = useOrigin({ asks: false });
  const span = line.pickupAt > now ? { start: line.start, end: line.end } : undefined;
  return (
    <>
      <Heading>Similar to {line.title}</Heading>
      <Loaded query={useSimilar(line.listingId, span)} skeleton={<CardSkeletons count={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Muted>Nothing else like it is {span ? "free on those dates" : "listed nearby"}.</Muted>
          ) : (
            items.map((listing) => (
              <ListingCard
                key={listing.id}
                compact
                listing={listing}
                from={origin}
                onPress={() => go.navigate("Listing", { id: listing.id, ...span })}
              />
            ))
          )
        }
      </Loaded>
    </>
  );
}

/** A booking keeps its delivery address as one line, with the ZIP code last. */
function itemOf({ listingId, start, end, pickupTime, dueTime, deliveryLabel, deliveryAddress }: Line): NewItem {
  const [, street = deliveryAddress, deliveryZip] = /^(.*?),? *(\d{5})$/.exec(deliveryAddress ?? "") ?? [];
  // The times are left out where they are not ones that a renter could choose, as for a rental by the hour.
  const timed = timedSpanSchema.safeParse({
    start,
    end,
    pickupTime: pickupTime.slice(-5),
    returnTime: dueTime.slice(-5),
  });
  return { listingId, start, end, ...timed.data, deliveryLabel, deliveryAddress: street, deliveryZip };
}

/** For a renter whose request came to nothing: the same items in a new cart, or others like them. */
export function SecondChance({ booking: { side, status, lines } }: { booking: Booking }) {
  const project = useStartProject("Project");
  const now = useServerStatus().data?.now;
  if (side !== "renter" || (status !== "expired" && status !== "declined")) return null;

  const onePerListing = [...new Map(lines.map((line) => [line.listingId, line])).values()];
  return (
    <>
      <PillButton
        icon="replay"
        label="Ask again"
        busy={project.isStarting}
        onPress={() => project.start(titleOf(lines), lines.map(itemOf))}
      />
      {now && onePerListing.map((line) => <SimilarTo key={line.id} line={line} now={now} />)}
    </>
  );
}
