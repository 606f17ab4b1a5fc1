import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme, type Tone } from "@/core/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  size?: number;
  /** Shown in place of the initials, as for a channel. */
  icon?: IconName;
  /** A tile with one initial, as for the company. */
  square?: boolean;
  tone?: Tone;
}

const nameTones: Tone[] = ["blue", "violet", "green", "amber", "red"];

/** The same name always gets the same tone. */
export function toneOfName(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  return nameTones[sum % nameTones.length] ?? "blue";
}

function initialsOf(name: string, count: number): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return initials.slice(0, count).join("").toUpperCase();
}

export function Avatar({ name, size = 40, icon, square, tone = toneOfName(name) }: AvatarProps): ReactNode {
  const { text, fill } = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size / (square ? 4 : 2), backgroundColor: fill };
  const lettering = { color: text, fontSize: size * (square ? 0.5 : 0.38), lineHeight: size * 0.7 };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {icon ? (
        <Icon name={icon} tone={tone} size={size / 2} />
      ) : (
        <Text variant="heading" align="center" allowFontScaling={false} style={lettering}>
          {initialsOf(name, square ? 1 : 2)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: "center", justifyContent: "center" } });
