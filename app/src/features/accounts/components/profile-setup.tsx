import { useState } from "react";

import { appLink } from "@peer-rental/core/links";

import { ToggleRow } from "@/components/ui/form/toggle";
import { useFirstLink } from "@/lib/session";

import { signOut } from "../api/sessions";
import { useVisit } from "../visit";
import { EntryFrame } from "./entry-frame";
import { ProfileForm } from "./profile-form";

const OWNER_STEP = appLink("Explore", "BecomeOwner");

export function ProfileSetup() {
  const wantsToList = useFirstLink(({ link }) => link === OWNER_STEP);
  const [linkBefore] = useState((!wantsToList && useFirstLink.getState().link) || appLink("Explore"));
  // Someone who is in the middle of renting is not led off to list things.
  const isRenting = useVisit(({ resumes }) => resumes !== undefined);
  return (
    <EntryFrame title="Set up your profile">
      <ProfileForm saveLabel="Continue" cancelLabel="Sign out" onCancel={() => void signOut()}>
        {!isRenting && (
          <ToggleRow
            label="Become an owner"
            hint="Verify your identity and add a bank account next. You can also do it later."
            value={wantsToList}
            onChange={(isOn) => useFirstLink.setState({ link: isOn ? OWNER_STEP : linkBefore })}
          />
        )}
      </ProfileForm>
    </EntryFrame>
  );
}
