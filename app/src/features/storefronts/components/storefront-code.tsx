import { Linking, StyleSheet } from "react-native";

import { storefrontPaths } from "@peer-rental/core/storefronts";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { ButtonPair } from "@/components/ui/action-bar";
import { Photo } from "@/components/ui/photo";
import { PillButton } from "@/components/ui/pill-button";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { absoluteUrl } from "@/lib/server-address";
import { hasShareSheet, shareLink } from "@/lib/share";

import { useOwnStorefront } from "../api/storefront";

/** The storefront's QR code and link, to share or print. */
export function StorefrontCode() {
  const go = useGo();
  return (
    <TintedCard title="Share your storefront">
      <Loaded query={useOwnStorefront()} skeleton={<CardSkeletons count={1} />}>
        {({ storefront }) =>
          storefront ? (
            <>
              <Photo
                url={storefrontPaths(storefront.slug).code}
                label="QR code of your storefront"
                style={styles.code}
              />
              <Muted selectable style={styles.link}>
                {storefront.url}
              </Muted>
              <ButtonPair
                secondary={{
                  label: "Print a flyer",
                  onPress: () => void Linking.openURL(absoluteUrl(storefrontPaths(storefront.slug).flyer)),
                }}
                primary={{
                  label: hasShareSheet ? "Share the link" : "Copy the link",
                  onPress: () => shareLink(storefront.url),
                }}
              />
            </>
          ) : (
            <>
              <Muted>Publish your page to get a link and a QR code for it.</Muted>
              <PillButton label="Set up the storefront" onPress={() => go.navigate("Storefront")} />
            </>
          )
        }
      </Loaded>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  code: { width: 160, height: 160, alignSelf: "center", borderRadius: 8 },
  link: { textAlign: "center" },
});
