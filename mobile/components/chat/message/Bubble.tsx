import { startTransition, useState, type ReactNode } from "react";
import { Pressable, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui";
import { makeStyles, radius, space, touchTarget } from "@/core/theme";
import { hasMouse } from "../pointer";

export type BubbleLook = "own" | "other" | "targeted" | "note" | "deleted" | "refused";

interface BubbleProps {
  look: BubbleLook;
  isOwn: boolean;
  startsGroup: boolean;
  /** Beside the bubble, such as an avatar. */
  leading?: ReactNode;
  /** Under the bubble, such as reactions. */
  below?: ReactNode;
  actions?: Actions;
  children: ReactNode;
}

interface Actions {
  label: string;
  open: () => void;
}

export function Bubble({
  look,
  isOwn,
  startsGroup,
  leading,
  below,
  actions,
  children,
}: BubbleProps): ReactNode {
  const styles = useStyles();
  const corner = startsGroup && (isOwn ? styles.ownCorner : styles.otherCorner);
  return (
    <View style={styles.line}>
      {leading}
      <View style={[styles.stack, isOwn && styles.atEnd]}>
        <WithActions actions={actions} isReversed={isOwn} style={[styles.bubble, styles[look], corner]}>
          {children}
        </WithActions>
        {below}
      </View>
    </View>
  );
}

interface WithActionsProps {
  actions?: Actions;
  isReversed?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A finger taps or holds the message itself. The button beside it serves the mouse, the keyboard and screen readers. */
export function WithActions({ actions, isReversed, style, children }: WithActionsProps): ReactNode {
  const styles = useStyles();
  const [isNear, setNear] = useState(false);
  // Each new message slides another row under a resting pointer, and should not wait for that row's button.
  const show = () => startTransition(() => setNear(true));
  const hide = () => startTransition(() => setNear(false));
  return (
    <View
      style={[styles.withActions, isReversed && styles.reversed]}
      {...(hasMouse && { onPointerEnter: show, onPointerLeave: hide })}
    >
      {hasMouse || !actions ? (
        <View style={style}>{children}</View>
      ) : (
        <Pressable
          accessible={false}
          tabIndex={-1}
          delayLongPress={350}
          onPress={actions.open}
          onLongPress={actions.open}
          style={({ pressed }) => [style, styles.unselectable, pressed && styles.pressed]}
        >
          {children}
        </Pressable>
      )}
      <View style={styles.side}>
        {actions && (
          <Pressable
            role="button"
            aria-label={actions.label}
            onPress={actions.open}
            onFocus={show}
            onBlur={hide}
            style={styles.more}
          >
            {isNear && <Icon name="ellipsis-horizontal" />}
          </Pressable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  line: { flexDirection: "row", gap: space.sm },
  stack: { flex: 1, alignItems: "flex-start" },
  atEnd: { alignItems: "flex-end" },
  withActions: { flexDirection: "row", alignSelf: "stretch" },
  reversed: { flexDirection: "row-reverse" },
  side: { width: touchTarget, justifyContent: "center", marginVertical: -space.xs },
  more: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  bubble: {
    flexShrink: 1,
    minWidth: 72,
    maxWidth: 560,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 18,
    borderWidth: 1,
  },
  unselectable: { userSelect: "none" },
  pressed: { opacity: 0.8 },
  ownCorner: { borderTopEndRadius: radius.badge },
  otherCorner: { borderTopStartRadius: radius.badge },
  own: { backgroundColor: colors.accent, borderColor: colors.accent },
  other: { backgroundColor: colors.card, borderColor: colors.border },
  targeted: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  note: { backgroundColor: tones.amber.fill, borderColor: tones.amber.text, borderStyle: "dashed" },
  deleted: { borderColor: colors.border },
  refused: { backgroundColor: colors.card, borderColor: colors.danger },
}));
