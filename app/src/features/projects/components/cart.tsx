import { Fragment, type ReactNode } from "react";
import { Divider } from "react-native-paper";

import { appLink } from "@peer-rental/core/links";
import { formatCents } from "@peer-rental/core/money";
import type { Project } from "@peer-rental/core/projects";

import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { PersonLine } from "@/components/ui/portrait";
import { FigureRow } from "@/components/ui/rows";
import { Row } from "@/components/ui/stack";
import { StarsTag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { InstantTag } from "@/features/listings/components/instant-tag";
import { useGo, useOpenLink } from "@/hooks/use-go";
import { GAP } from "@/lib/theme";

import { useCheckoutObstacle } from "../checkout-obstacle";
import { shopFor } from "../current-project";
import { CartLine } from "./cart-line";
import { FeeRows } from "./fee-rows";

/** `bookings` shows what has been checked out already, if anything has. */
export function Cart({ project, bookings }: { project: Project; bookings?: ReactNode }) {
  const go = useGo();
  const openLink = useOpenLink();
  const obstacle = useCheckoutObstacle(project);

  function explore() {
    shopFor(project.id);
    openLink(appLink("Explore"));
  }

  if (project.items.length === 0 && bookings) {
    return (
      <>
        <ScrollBody gap={GAP}>{bookings}</ScrollBody>
        <ActionBar primary={{ label: "Add more", onPress: explore }} />
      </>
    );
  }

  if (project.items.length === 0) {
    return (
      <NothingHere
        icon="cart-outline"
        title="Nothing in this cart"
        message="Open a listing and choose Add to project."
        action={{ label: "Find equipment", onPress: explore }}
      />
    );
  }

  return (
    <>
      <ScrollBody gap={GAP}>
        {project.bills.map(({ owner, instant }) => (
          <TintedCard key={owner.id}>
            <PersonLine person={owner}>
              <StarsTag {...owner} />
            </PersonLine>
            {instant && (
              <Row>
                <InstantTag />
              </Row>
            )}
            {project.items
              .filter((item) => item.ownerId === owner.id)
              .map((item) => (
                <Fragment key={item.id}>
                  <Divider />
                  <CartLine projectId={project.id} item={item} />
                </Fragment>
              ))}
          </TintedCard>
        ))}
        <TintedCard title="Summary">
          <FigureRow label="Subtotal" value={formatCents(project.subtotal)} />
          <FeeRows totals={project} />
          {project.bills.length > 1 && (
            <Muted variant="bodySmall">This makes {project.bills.length} bookings, one with each owner.</Muted>
          )}
        </TintedCard>
        {bookings}
      </ScrollBody>
      <ActionBar
        secondary={{ label: "Add more", onPress: explore }}
        primary={{
          label: "Check out",
          disabled: obstacle !== null,
          onPress: () => go.navigate("Checkout", { id: project.id }),
        }}
      >
        {obstacle ? (
          <ProblemText>{obstacle}</ProblemText>
        ) : (
          <FigureRow strong label="Total" value={formatCents(project.total)} />
        )}
      </ActionBar>
    </>
  );
}
