import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

export interface SheetPanelProps {
  /** Dragging this down dismisses the sheet. */
  handle: ReactNode;
  children: ReactNode;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  placeStyle: StyleProp<ViewStyle>;
}

const dismissDistance = 96;

export function SheetPanel({ handle, children, onDismiss, style, placeStyle }: SheetPanelProps): ReactNode {
  const dragged = useSharedValue(0);
  const followFinger = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragged.set(withTiming(0));
      if (translationY > dismissDistance) onDismiss();
    });
  return (
    // A modal is a window of its own on Android, so it needs its own gesture root.
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View entering={SlideInDown.duration(220)} style={placeStyle}>
        <Animated.View style={[style, followFinger]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>{handle}</View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: "box-none" } });
