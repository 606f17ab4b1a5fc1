import { useEffect, useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Snackbar } from "react-native-paper";
import { makeStyles, radius, space } from "@/core/theme";
import { Backdrop } from "./Backdrop";
import { Button } from "./Button";
import { Row } from "./Card";
import { Icon } from "./Icon";
import { dismissToast, registerHost, useOverlays, type Question } from "./overlay-state";
import { Text } from "./Text";

function ConfirmDialog({
  answer,
  ...question
}: Question & { answer: (confirmed: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Backdrop label={question.title} onDismiss={() => answer(false)}>
      <View style={styles.centre}>
        <View style={styles.dialog}>
          <Text variant="heading" role="heading" aria-level={2}>
            {question.title}
          </Text>
          {question.message ? <Text color="muted">{question.message}</Text> : null}
          <Row wrap style={styles.answers}>
            <Button
              variant="secondary"
              label={question.cancelLabel ?? t("actions.cancel")}
              onPress={() => answer(false)}
              style={styles.answer}
            />
            <Button
              variant={question.destructive ? "danger" : "primary"}
              label={question.confirmLabel}
              onPress={() => answer(true)}
              style={styles.answer}
            />
          </Row>
        </View>
      </View>
    </Backdrop>
  );
}

/** Shows `confirm` and `toast`. One sits at the root and one in each open sheet. */
export function OverlayHost(): ReactNode {
  const id = useId();
  const styles = useStyles();
  const { hosts, question, toast } = useOverlays();
  useEffect(() => registerHost(id), [id]);
  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {question && <ConfirmDialog {...question} />}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          pointerEvents="none"
          duration={toast.isError ? 7000 : 3500}
          onDismiss={dismissToast}
          wrapperStyle={styles.toastPlace}
          style={[styles.toast, toast.isError && styles.errorToast]}
        >
          <Row>
            <Icon name={toast.isError ? "alert-circle" : "checkmark-circle"} color="card" />
            <Text
              variant="strong"
              color="card"
              role={toast.isError ? "alert" : "status"}
              style={styles.toastText}
            >
              {toast.text}
            </Text>
          </Row>
        </Snackbar>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centre: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xl,
    pointerEvents: "box-none",
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    padding: space.xl,
    gap: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  answers: { marginTop: space.lg },
  answer: { flexGrow: 1 },
  toastPlace: { bottom: 136, alignItems: "center" },
  toast: { width: "90%", maxWidth: 440, borderRadius: radius.card },
  errorToast: { backgroundColor: colors.danger },
  toastText: { flex: 1 },
}));
