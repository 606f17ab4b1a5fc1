import type { OrganizationCounts } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Card, Icon, ListRow, ProgressBar, Text } from "@/components/ui";
import { navigate } from "@/core/navigation";
import { space } from "@/core/theme";

/** Each is done once there are `needed` of its records. The admin is the first user. */
const steps = [
  { name: "roles", page: "AdminRoles", needed: 1 },
  { name: "locations", page: "AdminLocations", needed: 1 },
  { name: "users", page: "AdminUsers", needed: 2 },
  { name: "departments", page: "AdminDepartments", needed: 1 },
  { name: "channels", page: "AdminChannels", needed: 1 },
] as const;

/** A company may do without locations or departments, but not without people or a channel. */
export function isBeingSetUp({ users, channels }: OrganizationCounts): boolean {
  return users < 2 || channels === 0;
}

export function SetupChecklist({
  counts,
  firstStep,
}: {
  counts: OrganizationCounts;
  firstStep: ReactNode;
}): ReactNode {
  const { t } = useTranslation("admin");
  const done = steps.filter(({ name, needed }) => counts[name] >= needed);
  const progress = t("checklist.progress", { done: done.length, total: steps.length });
  return (
    <Card flush testID="checklist">
      <View style={styles.top}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t("checklist.title")}
        </Text>
        {firstStep}
        <ProgressBar value={done.length / steps.length} label={progress} />
        <Text variant="caption" color="muted">
          {progress}
        </Text>
      </View>
      {steps.map((step) => {
        const isDone = done.includes(step);
        const title = t(`checklist.${step.name}.title`);
        return (
          <View key={step.name}>
            <Divider />
            <ListRow
              aria-label={t("labelWithValue", {
                ns: "common",
                label: title,
                value: t(isDone ? "checklist.done" : "checklist.toDo"),
              })}
              title={title}
              subtitle={t(`checklist.${step.name}.hint`)}
              leading={
                <Icon
                  name={isDone ? "checkmark-circle" : "ellipse-outline"}
                  size={26}
                  color={isDone ? "success" : "muted"}
                />
              }
              onPress={() => navigate(step.page)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ top: { padding: space.lg, gap: space.md } });
