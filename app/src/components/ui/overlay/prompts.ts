import { create } from "zustand";

export interface Prompt {
  title: string;
  message: string;
  confirmLabel: string;
  /** Left out, there is only the one button. */
  cancelLabel?: string;
  destructive?: boolean;
  icon?: string;
}

export const usePrompt = create<{ open?: Prompt & { answer: (confirmed: boolean) => void } }>(() => ({}));

function prompt(content: Prompt): Promise<boolean> {
  usePrompt.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      usePrompt.setState({ open: undefined });
      resolve(confirmed);
    };
    usePrompt.setState({ open: { ...content, answer } });
  });
}

/** Asks before something that is hard to undo. */
export const askToConfirm = (question: Prompt): Promise<boolean> => prompt({ cancelLabel: "Not now", ...question });

/** Reports a result that matters too much for a toast. */
export const showOutcome = (outcome: Pick<Prompt, "title" | "message" | "icon">): Promise<boolean> =>
  prompt({ icon: "check-circle-outline", confirmLabel: "OK", ...outcome });
