import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import type { accountRoutes } from "@peer-rental/core/accounts";
import type { RouteOutput } from "@peer-rental/core/api";
import { priceLine } from "@peer-rental/core/listings";
import { countOf } from "@peer-rental/core/text";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { HeaderActions } from "@/components/screens/screen";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { NextPage } from "@/components/ui/more";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { Portrait } from "@/components/ui/portrait";
import { LinkRow } from "@/components/ui/rows";
import { Column, Row } from "@/components/ui/stack";
import { StarsTag, Tag } from "@/components/ui/tag";
import { Heading, Muted } from "@/components/ui/typography";
import { useMe } from "@/features/accounts/api/account";
import { useBlock, useUnblock } from "@/features/accounts/api/blocking";
import { useOwnerListings } from "@/features/listings/api/listings";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";
import { describeDay } from "@/utils/instants";

import { usePersonReviews } from "../api/reviews";
import { WrittenReview } from "./written-review";

type Profile = RouteOutput<typeof accountRoutes.person>;

const Introduction = ({ person }: { person: Profile }) => (
  <Column style={styles.centred}>
    <Portrait person={person} size={88} />
    <Text variant="headlineSmall" style={styles.text}>
      {person.displayName}
    </Text>
    <Muted style={styles.text}>
      {person.city ? `${person.city} · ` : ""}Joined {describeDay(person.createdAt)}
    </Muted>
    <Row wrap>
      <StarsTag {...person} />
      {person.idVerified && <Tag tone="success" icon="check-decagram" label="ID verified" />}
    </Row>
  </Column>
);

function Equipment({ ownerId }: { ownerId: string }) {
  const go = useGo();
  const listings = useOwnerListings(ownerId);
  return (
    <Column gap={0}>
      <Heading>Equipment</Heading>
      <Loaded query={listings} skeleton={<CardSkeletons count={1} lines={2} />}>
        {(items) =>
          items.length === 0 ? (
            <Muted>Nothing is listed right now.</Muted>
          ) : (
            items.map((listing) => (
              <LinkRow
                key={listing.id}
                icon="toolbox-outline"
                label={listing.title}
                note={priceLine(listing)}
                onPress={() => go.push("Listing", { id: listing.id })}
              />
            ))
          )
        }
      </Loaded>
      <NextPage of={listings} label="More equipment" />
    </Column>
  );
}

function Reputation({ person }: { person: Profile }) {
  const reviews = usePersonReviews(person.id);
  return (
    <Column>
      <Heading>{person.reviewCount > 0 ? countOf(person.reviewCount, "review") : "Reviews"}</Heading>
      <Loaded query={reviews} skeleton={<CardSkeletons count={2} />}>
        {(items) =>
          items.length === 0 ? (
            <Muted>No reviews yet. Each side can write one after a rental.</Muted>
          ) : (
            items.map((review) => <WrittenReview key={review.id} review={review} />)
          )
        }
      </Loaded>
      <NextPage of={reviews} label="More reviews" />
    </Column>
  );
}

function PersonMenu({ person }: { person: Profile }) {
  const go = useGo();
  const block = useBlock(person);
  const choices = [
    { icon: "flag-outline", label: "Report", onPress: () => go.navigate("Report", { subject: "user", id: person.id }) },
    ...(person.isBlocked ? [] : [{ icon: "account-cancel-outline", label: "Block", onPress: block }]),
  ];
  return (
    <HeaderActions>
      <MoreMenu subject={person.displayName} choices={choices} color={useColors().onHeader} />
    </HeaderActions>
  );
}

export function PersonPage({ person }: { person: Profile }) {
  const go = useGo();
  const { unblock, isPending } = useUnblock(person);
  const { id, isOwner, isBlocked } = person;
  const isSomeoneElse = useMe().id !== id;
  return (
    <>
      {isSomeoneElse && !person.isFormer && <PersonMenu person={person} />}
      <ScrollBody>
        <Introduction person={person} />
        {isBlocked && (
          <Callout
            tone="neutral"
            icon="account-cancel-outline"
            message="You have blocked this person."
            action={{ kind: "outlined", label: "Unblock", busy: isPending, onPress: unblock }}
          />
        )}
        {isOwner && <Equipment ownerId={id} />}
        <Reputation person={person} />
      </ScrollBody>
      {isSomeoneElse && isOwner && !isBlocked && (
        <ActionBar primary={{ label: "Request a quote", onPress: () => go.navigate("RequestQuote", { id }) }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: "center" }, text: { textAlign: "center" } });
