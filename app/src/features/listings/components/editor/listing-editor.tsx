import { Loaded } from "@/components/screens/loaded";
import { NotYours } from "@/components/screens/states";
import { useMe } from "@/features/accounts/api/account";

import { useListing, useOwnListings } from "../../api/listings";
import { blankValues, valuesOf } from "./form-values";
import { ListingForm } from "./listing-form";
import type { RenderPriceAdvice } from "./price-fields";

interface ListingEditorProps {
  id?: string;
  copyOf?: string;
  /** Drawn under the daily rate. */
  renderPriceAdvice?: RenderPriceAdvice;
}

function FromBlank({ renderPriceAdvice }: ListingEditorProps) {
  const { zip } = useMe();
  return (
    <Loaded query={useOwnListings()}>
      {([last]) => (
        <ListingForm draft="listing:new" start={blankValues(zip, last)} renderPriceAdvice={renderPriceAdvice} />
      )}
    </Loaded>
  );
}

function FromListing({ sourceId, id, renderPriceAdvice }: ListingEditorProps & { sourceId: string }) {
  const me = useMe();
  return (
    <Loaded fresh query={useListing(sourceId)}>
      {(source) =>
        source.ownerId === me.id ? (
          <ListingForm
            id={id}
            copyOf={id ? undefined : sourceId}
            draft={`listing:${id ? "edit" : "copy"}:${sourceId}`}
            // A tracker is on one item, so a copy starts without it.
            start={valuesOf(id ? source : { ...source, trackerId: null })}
            renderPriceAdvice={renderPriceAdvice}
          />
        ) : (
          <NotYours message="Only its owner can edit this listing." />
        )
      }
    </Loaded>
  );
}

export function ListingEditor(props: ListingEditorProps) {
  const sourceId = props.id ?? props.copyOf;
  return sourceId ? <FromListing key={sourceId} {...props} sourceId={sourceId} /> : <FromBlank {...props} />;
}
