import { useState } from "react";

import { ApiError } from "@peer-rental/core/api";
import type { Booking } from "@peer-rental/core/bookings";
import type { Order } from "@peer-rental/core/checkout";
import { appLink } from "@peer-rental/core/links";
import { formatCents } from "@peer-rental/core/money";
import type { Project } from "@peer-rental/core/projects";
import { countOf } from "@peer-rental/core/text";

import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { showOutcome } from "@/components/ui/overlay/prompts";
import { FigureRow } from "@/components/ui/rows";
import { ProblemText } from "@/components/ui/typography";
import { useDebts } from "@/features/payments/api/books";
import { DebtCallout } from "@/features/payments/components/debt-callout";
import { useCheckoutObstacle } from "@/features/projects/checkout-obstacle";
import { useGo, useOpenLink } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { isOutcomeUnknown, isUnreachable, messageOf } from "@/lib/api-client";
import { GAP } from "@/lib/theme";

import { useCheckOut } from "../api/checkout";
import { reviewFormSchema, toOrderFields } from "../review-form";
import { InvoiceCard } from "./invoice-card";
import { NoteField } from "./note-field";
import { OrderSheet } from "./order-sheet";
import { OrderTerms, describeCharge } from "./order-terms";
import { OwnerTerms } from "./owner-terms";

const isDebt = (error: unknown) => error instanceof ApiError && error.code === "debt";

/** Another method may mend it, so it is shown where the method is chosen. */
const isAboutMethod = (error: unknown) =>
  error instanceof ApiError &&
  !isDebt(error) &&
  (error.status === 402 || error.status === 429 || error.errors.some(({ path }) => path.endsWith("MethodId")));

/** `2 requests sent`, or `1 booking confirmed and 1 request sent`. */
function describeOrder(bookings: Booking[]): string {
  const waiting = bookings.filter(({ status }) => status === "requested").length;
  const confirmed = bookings.length - waiting;
  return [
    confirmed > 0 && `${countOf(confirmed, "booking")} confirmed`,
    waiting > 0 && `${countOf(waiting, "request")} sent`,
  ]
    .filter(Boolean)
    .join(" and ");
}

export function OrderReview({ project }: { project: Project }) {
  const go = useGo();
  const openLink = useOpenLink();
  const checkOut = useCheckOut();
  const debts = useDebts().data?.items ?? [];
  const obstacle = useCheckoutObstacle(project) ?? (debts.length > 0 ? "Pay what you owe first." : null);
  const [isPaying, setIsPaying] = useState(false);
  // The sheet is for the amounts that it was opened with. If they change it goes, so the new ones are read first.
  const [accepted, setAccepted] = useState(project);
  const changed = (["total", "deposit", "chargedNow"] as const).find((amount) => project[amount] !== accepted[amount]);
  const haveTermsChanged = project.termsVersion !== accepted.termsVersion;
  const form = useSchemaForm(reviewFormSchema(project.termsVersion), {
    defaultValues: { notes: {}, acceptedTerms: null },
    draft: `checkout:${project.id}`,
    notKept: ["acceptedTerms"],
  });
  const { error, variables, isPending } = checkOut;
  const { bills, items, total } = project;

  function showBookings([first, ...others]: Booking[]) {
    if (!first) return;
    void form.discardDraft();
    go.reset({ routes: [{ name: "Home" }] });
    openLink(appLink("Bookings", "Booking", { id: first.id }));
    if (others.length === 0) return;
    void showOutcome({
      title: describeOrder([first, ...others]),
      message: "Each owner has a booking of their own. This is the first; go back to see them all.",
    });
  }

  function place(order: Order) {
    checkOut.mutateAsync({ body: order }).then(
      ({ bookings }) => showBookings(bookings),
      (failure) => isAboutMethod(failure) || setIsPaying(false),
    );
  }

  // Nothing is sent yet, so the notes stay in their draft.
  const openSheet = form.submit(async () => {
    checkOut.reset();
    setAccepted(project);
    setIsPaying(true);
    return false;
  });

  const unanswered = isOutcomeUnknown(error) || (isPending && !isPaying) ? variables?.body : undefined;
  if (items.length === 0 && !isPending && !unanswered) {
    return (
      <NothingHere
        icon="cart-check"
        title="Nothing left to check out"
        message="What you have requested is under Bookings."
        action={{ label: "Open Bookings", onPress: () => openLink(appLink("Bookings")) }}
      />
    );
  }

  const hasLineProblem = items.some((item) => item.problem !== null);
  return (
    <>
      <ScrollBody gap={GAP}>
        {debts.map((debt) => (
          <DebtCallout key={debt.id} debt={debt} />
        ))}
        {bills.map((bill, position) => (
          <InvoiceCard
            key={bill.owner.id}
            title={bills.length > 1 ? `Invoice ${position + 1} of ${bills.length}` : "Invoice"}
            bill={bill}
            items={items.filter((item) => item.ownerId === bill.owner.id)}
          >
            <NoteField control={form.control} owner={bill.owner} />
          </InvoiceCard>
        ))}
        <OwnerTerms project={project} control={form.control} />
        <OrderTerms project={project} />
      </ScrollBody>
      {unanswered ? (
        <ActionBar primary={{ label: "Retry", busy: isPending, onPress: () => place(unanswered) }}>
          <Callout
            tone="warning"
            title="Your order isn't confirmed yet"
            message={
              !error || isUnreachable(error)
                ? "No answer has come. Retrying carries on with the same order, so nothing is held twice."
                : messageOf(error)
            }
          />
        </ActionBar>
      ) : (
        <ActionBar
          primary={
            hasLineProblem
              ? { label: "Back to the cart", onPress: () => go.popTo("Project", { id: project.id }) }
              : { label: "Continue to payment", disabled: obstacle !== null, onPress: openSheet }
          }
        >
          {obstacle ? (
            <ProblemText>{obstacle}</ProblemText>
          ) : changed ? (
            <Callout
              tone="warning"
              title={`The ${changed === "chargedNow" ? "amount charged now" : changed} has changed`}
              message={`It was ${formatCents(accepted[changed])} and is now ${formatCents(project[changed])}. Nothing has been held.`}
            />
          ) : isPaying && haveTermsChanged ? (
            <ProblemText>The rental terms have changed. Please read them again.</ProblemText>
          ) : error && !isPaying && !isDebt(error) ? (
            <ProblemText>{messageOf(error)}</ProblemText>
          ) : null}
          <FigureRow
            strong
            label={bills.length > 1 ? `Total for ${bills.length} bookings` : "Total"}
            note={project.chargedNow > 0 ? describeCharge(project) : undefined}
            value={formatCents(total)}
          />
        </ActionBar>
      )}
      {isPaying && (isPending || (!changed && !haveTermsChanged && !obstacle)) && (
        <OrderSheet
          project={accepted}
          busy={isPending}
          problem={error ? messageOf(error) : undefined}
          onOrder={(order) => place({ ...order, ...toOrderFields(form.getValues()) })}
          onClose={() => setIsPaying(false)}
        />
      )}
    </>
  );
}
