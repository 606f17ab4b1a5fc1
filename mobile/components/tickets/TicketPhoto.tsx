import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ServerImage, Sheet, Touchable } from "@/components/ui";
import { makeStyles, radius, space } from "@/core/theme";

/** A thumbnail that opens the whole picture. */
export function TicketPhoto({ path }: { path: string }): ReactNode {
  const { t } = useTranslation("tickets");
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const label = t("detail.photo");
  return (
    <>
      <Touchable aria-label={label} onPress={() => setOpen(true)} style={styles.thumbnail}>
        <ServerImage path={path} label="" style={styles.fill} />
      </Touchable>
      <Sheet visible={isOpen} layout="fill" title={label} onClose={() => setOpen(false)}>
        <ServerImage path={path} label={label} contentFit="contain" style={styles.whole} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  thumbnail: {
    width: 52,
    height: 52,
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tones.neutral.fill,
  },
  fill: { flex: 1 },
  whole: { flex: 1, margin: space.md },
}));
