import { View } from "react-native";

import { PAGE_TITLES } from "@peer-rental/core/pages";

import { Callout } from "@/components/ui/callout";
import { LinkRow } from "@/components/ui/rows";
import { Heading } from "@/components/ui/typography";

import { useConsent, useGiveConsent } from "../api/account";
import { openPage, useMarketplace } from "../api/marketplace";

export function HelpRows() {
  const { supportContact } = useMarketplace();
  const consent = useConsent().data;
  const giveConsent = useGiveConsent();
  return (
    <View>
      <Heading>Help and terms</Heading>
      <LinkRow
        icon="help-circle-outline"
        label={PAGE_TITLES.help}
        note={supportContact}
        onPress={() => openPage("help")}
      />
      <LinkRow icon="file-document-outline" label={PAGE_TITLES.terms} onPress={() => openPage("terms")} />
      <LinkRow icon="lock-outline" label={PAGE_TITLES.privacy} onPress={() => openPage("privacy")} />
      {consent?.acceptedAt === null && (
        <Callout
          message="You haven't yet agreed to the terms of use and the privacy notice as they now stand."
          action={{
            kind: "outlined",
            label: "I agree",
            busy: giveConsent.isPending,
            onPress: () => giveConsent.mutate({}),
          }}
        />
      )}
    </View>
  );
}
