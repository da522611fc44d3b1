import { useState } from "react";
import { type Control, useWatch } from "react-hook-form";

import type { Person } from "@peer-rental/core/accounts";

import { TextField } from "@/components/ui/form/text-field";
import { PillButton } from "@/components/ui/pill-button";

import type { ReviewValues } from "../review-form";

/** Stays one button until the renter has something to say. */
export function NoteField({ control, owner }: { control: Control<ReviewValues>; owner: Person }) {
  const name = `notes.${owner.id}` as const;
  const [isOpen, setIsOpen] = useState(false);
  const isWritten = useWatch({ control, name }) !== undefined;
  const label = `Note to ${owner.displayName}`;
  return isOpen || isWritten ? (
    <TextField control={control} name={name} label={label} autoFocus={isOpen} multiline />
  ) : (
    <PillButton kind="text" icon="plus" label={label} onPress={() => setIsOpen(true)} />
  );
}
