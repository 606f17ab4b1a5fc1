import type { QuietHours } from "@business-messaging/contract";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Row, Section, Select, SwitchRow, Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { space } from "@/core/theme";
import { useDirectory } from "@/hooks/useDirectory";

const overnight: QuietHours = { start: "22:00", end: "07:00" };
const halfHours = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, "0")}:${index % 2 ? "30" : "00"}`,
);

interface QuietHoursProps {
  value: QuietHours | null;
  onChange: (value: QuietHours | null) => void;
}

export function QuietHoursSection({ value, onChange }: QuietHoursProps): ReactNode {
  const { t } = useTranslation("notifications");
  const format = useFormat();
  const timeZone = useDirectory()?.organization.timeZone.replaceAll("_", " ");
  const options = useMemo(
    () =>
      [...new Set([...halfHours, ...Object.values(value ?? {})])]
        .sort()
        .map((time) => ({ value: time, label: format.time(new Date(`2000-01-01T${time}:00`)) })),
    [format, value],
  );

  return (
    <Section title={t("quiet.title")}>
      <Card flush>
        <SwitchRow
          icon="moon"
          tone="violet"
          title={t("quiet.title")}
          subtitle={t("quiet.hint")}
          value={value !== null}
          onChange={(isOn) => onChange(isOn ? overnight : null)}
        />
        {value && (
          <View style={styles.times}>
            <Row gap={space.md}>
              {(["start", "end"] as const).map((edge) => (
                <View key={edge} style={styles.time}>
                  <Select
                    label={t(`quiet.${edge}`)}
                    options={options.filter(
                      (option) => option.value !== value[edge === "start" ? "end" : "start"],
                    )}
                    values={[value[edge]]}
                    onChange={([time = value[edge]]) => onChange({ ...value, [edge]: time })}
                  />
                </View>
              ))}
            </Row>
            <Text variant="caption" color="muted">
              {t("quiet.timeZone", { timeZone })}
            </Text>
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  times: { padding: space.lg, paddingTop: space.xs, gap: space.sm },
  time: { flex: 1 },
});
