import type { ReactNode } from "react";
import { View } from "react-native";
import type { SheetPanelProps } from "./SheetPanel";

/** With no drag gesture, which keeps the animation libraries out of the web bundle. */
export function SheetPanel({ handle, children, style, placeStyle }: SheetPanelProps): ReactNode {
  return (
    <View style={placeStyle}>
      <View style={style}>
        {handle}
        {children}
      </View>
    </View>
  );
}
