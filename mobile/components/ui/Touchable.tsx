import type { ReactNode } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useTheme } from "@/core/theme";

export interface TouchableProps extends Pick<
  PressableProps,
  "role" | "testID" | "accessibilityHint" | Extract<keyof PressableProps, `aria-${string}`>
> {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything pressable: it shows the press, and is a button unless given another role. */
export function Touchable({
  children,
  role = "button",
  onPress,
  onLongPress,
  ...props
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      onPress={onPress && (() => void onPress())}
      onLongPress={onLongPress && (() => void onLongPress())}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
