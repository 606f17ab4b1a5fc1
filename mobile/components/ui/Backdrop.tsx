import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useTheme } from "@/core/theme";
import { DirectionRoot } from "./DirectionRoot";

interface BackdropProps {
  /** Names the dialog for screen readers. */
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer that holds focus, and is dismissed by Escape, Android's back or a tap outside. */
export function Backdrop({ label, onDismiss, children }: BackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <DirectionRoot>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        {children}
      </DirectionRoot>
    </Modal>
  );
}
