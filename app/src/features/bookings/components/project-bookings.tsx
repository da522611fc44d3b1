import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import type { Booking } from "@peer-rental/core/bookings";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { PillButton } from "@/components/ui/pill-button";
import { Heading } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";

import { BookingCard } from "./booking-card";

export function ProjectBookings({ query }: { query: UseInfiniteQueryResult<Booking[]> }) {
  const go = useGo();
  return (
    <Loaded query={query} skeleton={<CardSkeletons count={1} />}>
      {(bookings) => (
        <>
          {bookings.length > 0 && <Heading>Bookings</Heading>}
          {bookings.map((booking) => (
            <BookingCard key={booking.id} booking={booking} onPress={() => go.push("Booking", { id: booking.id })} />
          ))}
          {query.hasNextPage && (
            <PillButton
              kind="text"
              label="Older bookings"
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
