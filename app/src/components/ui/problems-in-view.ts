import { type RefObject, createContext, use, useEffect, useLayoutEffect, useRef, useState } from "react";
import type { HostInstance, NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from "react-native";

import { create } from "zustand";

import { GUTTER } from "@/lib/theme";

/** A form moves the focus just after it draws its errors, and that scrolls too. */
const AFTER_FOCUS_MS = 80;
/** Room for the label and the control that a problem is drawn under. */
const FIELD_HEIGHT = 140;

interface Scroller {
  /** Asks it to bring its first problem into view. */
  reveal: () => void;
}

interface ShownProblem {
  text: string;
  isSummary: boolean;
  node: RefObject<View | null>;
  scroller: Scroller | null;
}

const useShown = create<ShownProblem[]>(() => []);

/** Given by a scrolling body to the problems inside it. */
export const ScrollerContext = createContext<Scroller | null>(null);

/** The text of every problem that is drawn now, apart from summaries. */
export const useProblemsShown = (): string[] => useShown().flatMap(({ text, isSummary }) => (isSummary ? [] : text));

/** Scrolls back to problems that were there already, as after a second refusal. */
export const revealProblems = (): void => useShown.getState().forEach(({ scroller }) => scroller?.reveal());

/** Counts a text as shown, and scrolls to it when it appears. Gives the ref for its node. */
export function useShownProblem(text: string, isSummary: boolean): RefObject<View | null> {
  const node = useRef<View>(null);
  const scroller = use(ScrollerContext);
  useLayoutEffect(() => {
    const problem = { text, isSummary, node, scroller };
    useShown.setState((shown) => [...shown, problem], true);
    scroller?.reveal();
    return () => useShown.setState((shown) => shown.filter((other) => other !== problem), true);
  }, [text, isSummary, scroller]);
  return node;
}

const edgesOf = (node: HostInstance) =>
  new Promise<{ top: number; bottom: number }>((resolve) =>
    node.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** For a scrolling body: props for its `ScrollView`, and the value for its `ScrollerContext`. */
export function useProblemScroller<Body extends Pick<ScrollView, "scrollTo" | "getNativeScrollRef">>() {
  const ref = useRef<Body>(null);
  const offset = useRef(0);
  const hasOpened = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const [scroller] = useState((): Scroller => {
    async function scrollToFirst() {
      const frameNode = ref.current?.getNativeScrollRef();
      const nodes = useShown.getState().flatMap((each) => (each.scroller === self && each.node.current) || []);
      if (!frameNode) return;
      const [frame, problems] = await Promise.all([edgesOf(frameNode), Promise.all(nodes.map(edgesOf))]);
      const [first] = problems.sort((a, b) => a.top - b.top);
      if (!first || (first.top >= frame.top && first.bottom <= frame.bottom)) return;
      const toFoot = first.bottom + GUTTER - frame.bottom;
      const distance = toFoot > 0 ? toFoot : Math.max(toFoot, first.top - FIELD_HEIGHT - frame.top);
      ref.current?.scrollTo({ y: Math.max(0, offset.current + distance), animated: false });
    }
    const self = {
      reveal() {
        // A problem that the body opens with is part of the page, and no refusal.
        if (!hasOpened.current) return;
        clearTimeout(timer.current);
        timer.current = setTimeout(() => void scrollToFirst(), AFTER_FOCUS_MS);
      },
    };
    return self;
  });
  useEffect(() => {
    hasOpened.current = true;
    return () => clearTimeout(timer.current);
  }, []);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    offset.current = nativeEvent.contentOffset.y;
  }
  return { scroller, scrollProps: { ref, onScroll, scrollEventThrottle: 16 } };
}
