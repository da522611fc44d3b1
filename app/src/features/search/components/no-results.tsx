import type { Point } from "@peer-rental/core/places";
import { type FilterName, RADIUS_CHOICES, withoutFilters } from "@peer-rental/core/search";
import { describeSpan } from "@peer-rental/core/time";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { NothingHere } from "@/components/screens/states";

import { useRemedy } from "../api/search";
import type { Filters } from "../filters";
import { useSearch } from "../use-search";

const BY_FILTER: Record<FilterName, { title: string; undo: string }> = {
  dates: { title: "Nothing is free on those dates.", undo: "Search any dates" },
  price: { title: "Nothing is in that price range.", undo: "Search any price" },
  delivery: { title: "Nobody delivers this far.", undo: "Include pickup" },
  instantBook: { title: "Nothing can be booked instantly.", undo: "Include requests" },
  forSale: { title: "Nothing like this is for sale.", undo: "Include rentals" },
  category: { title: "Nothing like this is in that category.", undo: "Search all categories" },
};
const BY_SEVERAL = { title: "Your filters hide everything nearby.", undo: "Clear filters" };

interface NoResultsProps {
  origin: Point;
  filters: Filters;
  onMove: () => void;
}

/** Says why a search found nothing, and offers the one change that finds something. */
export function NoResults({ origin, filters, onMove }: NoResultsProps) {
  const { refinements: chosen, startsToday, change } = useSearch();
  const { data: remedy, isLoading } = useRemedy(origin, filters);
  if (isLoading) return <CardSkeletons count={1} />;

  const { q, start, end } = filters;
  const hiding = remedy?.filters ?? [];
  const { q: _words, category, ...refinements } = withoutFilters(filters, hiding);
  const widenTo = (radius: number) => `Search within ${radius} mi`;

  if (remedy?.cause === "words") {
    return (
      <NothingHere
        icon="magnify-close"
        title={`Nothing nearby matches “${q}”.`}
        message="Try another name for it, or look through what there is."
        action={{ label: "Clear the words", onPress: () => change({ text: "" }) }}
      />
    );
  }

  if (remedy?.cause === "filters") {
    const [only, another] = hiding;
    const { title, undo } = only && !another ? BY_FILTER[only] : BY_SEVERAL;
    const tooLate = startsToday ? " It may be too late for a pickup today." : "";
    const isByDates = hiding.includes("dates") && start && end;
    const { radius } = remedy;
    return (
      <NothingHere
        icon="filter-off-outline"
        title={title}
        message={isByDates ? `What is booked on ${describeSpan({ start, end })} is left out.${tooLate}` : undefined}
        action={{ label: undo, onPress: () => change({ category, refinements }) }}
        otherAction={
          radius ? { label: widenTo(radius), onPress: () => change({ refinements: { ...chosen, radius } }) } : undefined
        }
      />
    );
  }

  // Where nothing is known to help, the next radius is still the thing to try.
  const radius = remedy?.radius ?? RADIUS_CHOICES.find((miles) => miles > filters.radius);
  const move = { label: "Search from another place", onPress: onMove };
  const widen = radius && {
    label: `${widenTo(radius)}${hiding.length > 0 ? ", without filters" : ""}`,
    onPress: () => change({ category, refinements: { ...refinements, radius } }),
  };
  return (
    <NothingHere
      icon="map-search-outline"
      title={widen ? "No equipment nearby yet — widen the radius." : `No equipment within ${filters.radius} mi yet.`}
      action={widen || move}
      otherAction={widen ? move : undefined}
    />
  );
}
