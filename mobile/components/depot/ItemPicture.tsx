import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, ServerImage } from "@/components/ui";
import { makeStyles } from "@/core/theme";

/** A square. Only pictures on our own server are shown, since the app calls nobody else. */
export function ItemPicture({
  imageUrl,
  style,
}: {
  imageUrl?: string | null;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.square, style]}>
      {imageUrl?.startsWith("/depot/") ? (
        <ServerImage path={imageUrl} label="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="gift-outline" size={32} color="accent" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  square: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.accentSoft,
  },
}));
