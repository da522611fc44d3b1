import { View } from "react-native";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { ScrollBody } from "@/components/screens/scroll-body";
import { GUTTER } from "@/lib/theme";

import { findListingSummary } from "../../api/listings";
import { ListingIntro } from "./listing-intro";

/** Stands in for a listing while it loads, with its photos, title and price if a list had them. */
export function ListingPreview({ id }: { id: string }) {
  const summary = findListingSummary(id);
  if (!summary) return <CardSkeletons count={1} lines={4} coverHeight={240} />;
  return (
    <ScrollBody>
      <ListingIntro listing={summary} />
      {/* The skeleton has gutters of its own. */}
      <View style={{ margin: -GUTTER }}>
        <CardSkeletons count={1} />
      </View>
    </ScrollBody>
  );
}
