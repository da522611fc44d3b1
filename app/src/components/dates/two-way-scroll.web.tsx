import { useImperativeHandle, useRef } from "react";
import { ScrollView, View, type ViewProps, type ViewStyle } from "react-native";

import { isOnShow } from "./drag";
import type { TwoWayScrollProps } from "./two-way-scroll";

// React Native's types know nothing of these, which the browser does off the main thread.
const BOTH_WAYS = { overflowX: "auto" } as ViewStyle;
const AT_TOP = { position: "sticky", top: 0, zIndex: 2 } as unknown as ViewStyle;
const AT_LEFT = { position: "sticky", left: 0, zIndex: 1 } as unknown as ViewStyle;

export function TwoWayScroll({ width, header, children, onScroll, ref }: TwoWayScrollProps) {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({
    // The scroll view's own `scrollTo` would take an axis that is left out back to its start.
    scrollTo({ x, y }) {
      const node = scroller.current?.getScrollableNode() as HTMLElement;
      node.scrollLeft = x ?? node.scrollLeft;
      node.scrollTop = y ?? node.scrollTop;
    },
  }));
  return (
    <ScrollView
      ref={scroller}
      style={BOTH_WAYS}
      contentContainerStyle={{ width }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => isOnShow(nativeEvent) && onScroll({ ...nativeEvent.contentOffset })}
    >
      <View style={AT_TOP}>{header}</View>
      {children}
    </ScrollView>
  );
}

export const PinnedCell = ({ style, ...view }: ViewProps) => <View {...view} style={[style, AT_LEFT]} />;
