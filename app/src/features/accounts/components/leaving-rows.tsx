import { ActivityIndicator, View } from "react-native";

import { askToConfirm, showOutcome } from "@/components/ui/overlay/prompts";
import { LinkRow } from "@/components/ui/rows";
import { Heading } from "@/components/ui/typography";
import { messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useDeleteAccount } from "../api/account";
import { signOut, useSignOutEverywhere } from "../api/sessions";

const spinnerWhile = (isBusy: boolean) => isBusy && <ActivityIndicator accessible aria-label="Working" />;

export function LeavingRows() {
  const signOutEverywhere = useSignOutEverywhere();
  const deleteAccount = useDeleteAccount();

  async function confirmSignOut() {
    const message = "Drafts and unsent messages on this device will be cleared.";
    if (await askToConfirm({ title: "Sign out?", message, confirmLabel: "Sign out" })) await signOut();
  }

  async function confirmSignOutEverywhere() {
    const message = "Every phone and browser, this one too, will need a new code.";
    if (await askToConfirm({ title: "Sign out everywhere?", message, confirmLabel: "Sign out everywhere" })) {
      signOutEverywhere.mutate({});
    }
  }

  async function confirmDeletion() {
    const isSure = await askToConfirm({
      title: "Delete your account?",
      message:
        "Your name, contact details, ID documents, messages and the words of your reviews are erased, " +
        "and your listings come down. Past bookings and payments stay, without your name. This can't be undone.",
      confirmLabel: "Delete account",
      destructive: true,
    });
    if (!isSure) return;
    await deleteAccount.mutateAsync({}).then(
      () => showToast("Your account was deleted."),
      (error) => showOutcome({ icon: "alert-circle-outline", title: "Not deleted yet", message: messageOf(error) }),
    );
  }

  return (
    <View>
      <Heading>Account</Heading>
      <LinkRow icon="logout" label="Sign out" trailing={false} onPress={() => void confirmSignOut()} />
      <LinkRow
        icon="devices"
        label="Sign out everywhere"
        trailing={spinnerWhile(signOutEverywhere.isPending)}
        onPress={() => void confirmSignOutEverywhere()}
      />
      <LinkRow
        icon="account-remove-outline"
        label="Delete account"
        trailing={spinnerWhile(deleteAccount.isPending)}
        onPress={() => void confirmDeletion()}
      />
    </View>
  );
}
