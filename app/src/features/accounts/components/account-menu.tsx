import { View } from "react-native";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ButtonPair } from "@/components/ui/action-bar";
import { LinkRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Heading, Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";

import { useMe } from "../api/account";
import { AccountFace } from "./account-face";
import { HelpRows } from "./help-rows";
import { LeavingRows } from "./leaving-rows";

export function AccountMenu() {
  const me = useMe();
  const go = useGo();
  return (
    <ScrollBody>
      <TintedCard>
        <AccountFace user={me} />
        <ButtonPair
          secondary={{ label: "Public page", onPress: () => go.navigate("Person", { id: me.id }) }}
          primary={{ label: "Edit profile", onPress: () => go.navigate("EditProfile") }}
        />
      </TintedCard>
      {me.isAdmin && (
        <LinkRow
          icon="shield-account-outline"
          label="Admin"
          note="Queues, people and the books"
          onPress={() => go.navigate("Admin")}
        />
      )}
      <View>
        <Heading>Renting and buying</Heading>
        <LinkRow icon="credit-card-outline" label="Payment methods" onPress={() => go.navigate("PaymentMethods")} />
        <LinkRow icon="receipt-text-outline" label="Payment history" onPress={() => go.navigate("PaymentHistory")} />
        <LinkRow icon="tag-outline" label="Purchases and sales" onPress={() => go.navigate("Sales")} />
        <LinkRow icon="file-document-edit-outline" label="Quotes" onPress={() => go.navigate("Quotes")} />
      </View>
      <View>
        <Heading>Owning</Heading>
        {me.isOwner && <LinkRow icon="bank-outline" label="Payouts" onPress={() => go.navigate("Payouts")} />}
        {!(me.idVerified && me.payoutAccountId) && (
          <LinkRow
            icon="storefront-outline"
            label="Become an owner"
            note={me.idVerified ? "Add a bank account to finish" : "Rent out or sell your equipment"}
            onPress={() => go.navigate("BecomeOwner")}
          />
        )}
      </View>
      <View>
        <Heading>Contact and safety</Heading>
        <LinkRow icon="card-account-mail-outline" label="Email and phone" onPress={() => go.navigate("Contacts")} />
        <LinkRow icon="bell-outline" label="Notifications" onPress={() => go.navigate("NoticeChoices")} />
        {!me.idVerified && (
          <LinkRow
            icon="check-decagram-outline"
            label="Verify your identity"
            note="Some owners rent only to verified people"
            onPress={() => go.navigate("VerifyIdentity")}
          />
        )}
        <LinkRow icon="account-cancel-outline" label="Blocked people" onPress={() => go.navigate("BlockedPeople")} />
      </View>
      <HelpRows />
      <LeavingRows />
      <Muted variant="bodySmall">ZIP code data from GeoNames, under CC BY 4.0.</Muted>
    </ScrollBody>
  );
}
