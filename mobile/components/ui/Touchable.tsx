import type { ReactNode } from "react";
import { Platform, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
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
  // react-native-web presses on Space only for buttons, but keyboard users expect it of switches and choices too.
  const webKeys = role !== "button" && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " " || event.target !== event.currentTarget || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      onPress={onPress && (() => void onPress())}
      onLongPress={onLongPress && (() => void onLongPress())}
      {...(Platform.OS === "web" && webKeys)}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
