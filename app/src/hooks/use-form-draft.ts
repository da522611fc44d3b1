import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { useStableCallback } from "./use-stable-callback";

interface DraftSetup<Input> {
  name: string | undefined;
  /** Gives those of the values that are worth keeping. */
  toKeep: (values: Partial<Input>) => Partial<Input>;
}

async function readDraft(key: string): Promise<object> {
  try {
    return { ...(JSON.parse((await AsyncStorage.getItem(key)) ?? "{}") as object) };
  } catch {
    return {};
  }
}

const isEmpty = (values: object) => Object.keys(values).length === 0;

/** Keeps a form's changed fields on the device, and lays them over its starting values when it opens again. */
export function useFormDraft<Input extends FieldValues, Output>(
  { getValues, reset, subscribe }: UseFormReturn<Input, unknown, Output>,
  { name, toKeep }: DraftSetup<Input>,
) {
  const key = name && `draft:${name}`;
  const [state, setState] = useState<"reading" | "restored" | "none">(key ? "reading" : "none");
  const keptOf = useStableCallback(toKeep);

  useEffect(() => {
    if (!key) return;
    let isOpen = true;
    let stopKeeping: (() => void) | undefined;

    const keep = () => {
      const kept = keptOf(getValues());
      if (isEmpty(kept)) setState("none");
      void (isEmpty(kept) ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(kept)));
    };

    void readDraft(key).then((saved) => {
      if (!isOpen) return;
      const restored = keptOf(saved);
      // Anything typed while the draft was being read wins over it.
      if (!isEmpty(restored)) {
        reset({ ...getValues(), ...restored, ...keptOf(getValues()) }, { keepDefaultValues: true });
      }
      setState(isEmpty(restored) ? "none" : "restored");
      keep();
      let last = JSON.stringify(getValues());
      stopKeeping = subscribe({
        formState: { values: true },
        // This also runs when only the form's state has changed, which must not bring back a draft that was sent.
        callback() {
          const now = JSON.stringify(getValues());
          if (now !== last) keep();
          last = now;
        },
      });
    });
    return () => {
      isOpen = false;
      stopKeeping?.();
    };
  }, [key, getValues, keptOf, reset, subscribe]);

  async function remove() {
    setState("none");
    if (key) await AsyncStorage.removeItem(key);
  }

  return { isRead: state !== "reading", isRestored: state === "restored", remove };
}
