import { useEffect, useState } from "react";
import { Linking, View } from "react-native";

import type { EntryPurpose, TestToken } from "@peer-rental/core/payments";

import { ChoiceRow } from "@/components/ui/form/choices";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { Tag } from "@/components/ui/tag";
import { Muted, ProblemText } from "@/components/ui/typography";
import { useMarketplace } from "@/features/accounts/api/marketplace";
import { messageOf } from "@/lib/api-client";

import { useOpenEntryPage } from "../api/methods";

export interface TokenOption {
  token: TestToken;
  label: string;
  note: string;
}

export const TestModeTag = () => (useMarketplace().isTestMode ? <Tag tone="warning" label="Test mode" /> : null);

interface TokenSheetProps {
  title: string;
  purpose: EntryPurpose;
  /** What the local provider offers. */
  options: TokenOption[];
  saving: { isPending: boolean; error: Error | null };
  onSave: (token: string) => void;
  onClose: () => void;
}

/** The provider's sheet. It gives a token, so no card or account number ever passes through the app. */
export const TokenSheet = (props: TokenSheetProps) =>
  useMarketplace().hasEntryPage ? <EntryPageSheet {...props} /> : <TestTokenSheet {...props} />;

function EntryPageSheet({ title, purpose, saving, onSave, onClose }: TokenSheetProps) {
  const { mutate: start, data, error, isPending } = useOpenEntryPage();
  const [isOpened, setIsOpened] = useState(false);
  // The page is asked for in advance, because a browser opens a window only straight after a tap.
  useEffect(() => start({ body: { purpose } }), [start, purpose]);
  const page = data?.page;
  const problem = saving.error ?? error;

  function open() {
    if (!page) return start({ body: { purpose } });
    setIsOpened(true);
    void Linking.openURL(page.url);
  }

  const footer = (
    <>
      {problem && <ProblemText>{messageOf(problem)}</ProblemText>}
      <PillButton
        kind={isOpened ? "outlined" : "filled"}
        icon="open-in-new"
        label={error ? "Try again" : "Open the secure page"}
        busy={isPending}
        onPress={open}
      />
      {page && isOpened && (
        <PillButton label="Save" icon="lock" busy={saving.isPending} onPress={() => onSave(page.token)} />
      )}
    </>
  );
  return (
    <BottomSheet title={title} eyebrow={<TestModeTag />} footer={footer} onClose={onClose}>
      <Muted>Enter the details on our payment processor&apos;s page. Then come back here and tap Save.</Muted>
    </BottomSheet>
  );
}

function TestTokenSheet({ title, options, saving, onSave, onClose }: TokenSheetProps) {
  const [chosen, setChosen] = useState(options[0]?.token ?? "");
  const footer = (
    <>
      {saving.error && <ProblemText>{messageOf(saving.error)}</ProblemText>}
      <PillButton label="Save" icon="lock" busy={saving.isPending} onPress={() => onSave(chosen)} />
    </>
  );
  return (
    <BottomSheet title={title} eyebrow={<TestModeTag />} footer={footer} onClose={onClose}>
      <Muted>No real money moves, so there is no number to type. Choose how it should behave.</Muted>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ token, label, note }) => (
          <ChoiceRow
            key={token}
            label={label}
            note={note}
            selected={token === chosen}
            onPress={() => setChosen(token)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
