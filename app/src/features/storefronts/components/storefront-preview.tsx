import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Photo } from "@/components/ui/photo";
import { Portrait } from "@/components/ui/portrait";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useMe } from "@/features/accounts/api/account";
import { useOwnerListings } from "@/features/listings/api/listings";
import { TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

const SHOWN_LISTINGS = 3;

/** The top of the public page, as it would be if published now. */
export function StorefrontPreview({ banner, bio }: { banner?: string | null; bio?: string }) {
  const me = useMe();
  const colors = useColors();
  const listings = useOwnerListings(me.id).data;
  return (
    <TintedCard
      cover={
        banner ? (
          <Photo url={banner} label="Your banner" style={styles.banner} />
        ) : (
          <View style={[styles.banner, { backgroundColor: colors.header }]} />
        )
      }
    >
      <Row gap={12}>
        <Portrait person={me} size={48} />
        <Fill>
          <Text variant="titleLarge">{me.displayName}</Text>
          <Muted>{me.city}</Muted>
        </Fill>
      </Row>
      {bio ? <Text variant="bodyMedium">{bio}</Text> : null}
      {listings?.length === 0 && <Muted>Your active listings will show here.</Muted>}
      <Row style={styles.shelf}>
        {listings?.slice(0, SHOWN_LISTINGS).map(({ id, title, photos: [cover] }) => (
          <Fill key={id} style={styles.item}>
            {cover ? <Photo thumbnail url={cover} style={styles.cover} /> : null}
            <Text variant="labelMedium" numberOfLines={2} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {title}
            </Text>
          </Fill>
        ))}
      </Row>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: 3 },
  shelf: { alignItems: "flex-start" },
  item: { maxWidth: "33%" },
  cover: { aspectRatio: 3 / 2, borderRadius: 8 },
});
