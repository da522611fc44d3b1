import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { NextPage } from "@/components/ui/more";
import { Column } from "@/components/ui/stack";
import { Heading, Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";

import { useUserBookings } from "../api/support";
import { BookingCard } from "./booking-card";

export function AdminUserBookings({ userId }: { userId: string }) {
  const go = useGo();
  const query = useUserBookings(userId);
  return (
    <Column>
      <Heading>Bookings</Heading>
      <Loaded query={query} skeleton={<CardSkeletons count={1} />}>
        {(bookings) =>
          bookings.length === 0 ? (
            <Muted>None, as renter or as owner.</Muted>
          ) : (
            bookings.map((booking) => (
              <BookingCard
                key={booking.id}
                booking={booking}
                onPress={() => go.navigate("AdminBooking", { id: booking.id })}
              />
            ))
          )
        }
      </Loaded>
      <NextPage of={query} label="Older bookings" />
    </Column>
  );
}
