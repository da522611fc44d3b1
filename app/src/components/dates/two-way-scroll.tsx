import { type ReactNode, type Ref, createContext, use, useImperativeHandle, useRef, useState } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
} from "react-native";

import type { Point } from "./drag";

export interface TwoWayScrollHandle {
  /** An axis that is left out stays where it is. */
  scrollTo: (offset: Partial<Point>) => void;
}

export interface TwoWayScrollProps {
  width: number;
  /** Stays at the top, and moves sideways with the rest. */
  header: ReactNode;
  children: ReactNode;
  onScroll: (offset: Partial<Point>) => void;
  ref?: Ref<TwoWayScrollHandle>;
}

const ScrolledSideways = createContext<Animated.Value | 0>(0);

/** A table that scrolls both ways. A phone's scroll view has one axis, so this nests two. */
export function TwoWayScroll({ width, header, children, onScroll, ref }: TwoWayScrollProps) {
  const [sideways] = useState(() => new Animated.Value(0));
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({
    scrollTo({ x, y }) {
      if (x !== undefined) across.current?.scrollTo({ x, animated: false });
      if (y !== undefined) down.current?.scrollTo({ y, animated: false });
    },
  }));

  const onScrollSideways = Animated.event([{ nativeEvent: { contentOffset: { x: sideways } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      onScroll({ x: nativeEvent.contentOffset.x }),
  });

  return (
    <ScrolledSideways value={sideways}>
      <Animated.ScrollView ref={across} horizontal bounces={false} scrollEventThrottle={16} onScroll={onScrollSideways}>
        <View style={{ width }}>
          {header}
          <ScrollView
            ref={down}
            nestedScrollEnabled
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => onScroll({ y: nativeEvent.contentOffset.y })}
          >
            {children}
          </ScrollView>
        </View>
      </Animated.ScrollView>
    </ScrolledSideways>
  );
}

/** The first cell of a row, which stays at the left. */
export const PinnedCell = ({ style, ...view }: ViewProps) => (
  <Animated.View {...view} style={[style, styles.pinned, { transform: [{ translateX: use(ScrolledSideways) }] }]} />
);

const styles = StyleSheet.create({ pinned: { zIndex: 1 } });
