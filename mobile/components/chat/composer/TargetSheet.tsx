import { mayTarget } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Button, FilterChips, Icon, ListRow, Notice, Section, Sheet, SwitchRow, Text } from "@/components/ui";
import { space } from "@/core/theme";
import { useAudience, type Target } from "@/hooks/useAudience";
import { useDirectory } from "@/hooks/useDirectory";
import { useMe } from "@/hooks/useMe";
import { noTarget } from "./DraftStrips";

interface TargetSheetProps {
  channelId: string;
  draft: Target;
  onChange: (changes: Target) => void;
  onClose: () => void;
}

const allAreas = "all";

/** Chooses who in the channel gets the next message, and says how many that is. */
export function TargetSheet({ channelId, draft, onChange, onClose }: TargetSheetProps): ReactNode {
  const { t } = useTranslation(["chat", "common"]);
  const me = useMe();
  const { roles = [], areas = [], locations = [] } = useDirectory() ?? {};
  const { summary, isRefused } = useAudience(channelId, draft);
  const chosen = draft.targetRoleIds ?? [];
  const myAreaId = locations.find(({ id }) => id === me.locationId)?.areaId;
  const boundArea = me.isAdmin ? undefined : areas.find(({ id }) => id === myAreaId);

  function toggle(roleId: string): void {
    const others = chosen.filter((id) => id !== roleId && roles.some((role) => role.id === id));
    const targetRoleIds = chosen.includes(roleId) ? others : [...others, roleId];
    onChange(targetRoleIds.length > 0 ? { targetRoleIds } : noTarget);
  }

  const footer = (
    <>
      <Notice tone={isRefused ? "red" : "blue"} icon="people" text={summary} />
      <Button label={t("common:actions.done")} onPress={onClose} />
    </>
  );

  return (
    <Sheet visible layout="rows" title={t("target.title")} onClose={onClose} footer={footer}>
      <Text color="muted" style={styles.about}>
        {boundArea ? t("target.aboutInArea", { area: boundArea.name }) : t("target.about")}
      </Text>
      {[...roles]
        .sort((a, b) => a.rank - b.rank)
        .map(({ id, localName }) => {
          const isChosen = chosen.includes(id);
          const isAllowed = isChosen || mayTarget(me, [...chosen, id], roles);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={isChosen}
              title={localName}
              subtitle={isAllowed ? undefined : t("target.aboveMyRank")}
              disabled={!isAllowed}
              leading={
                <Icon
                  name={isChosen ? "checkbox" : "square-outline"}
                  size={24}
                  color={isChosen ? "accent" : "muted"}
                />
              }
              trailing={null}
              onPress={() => toggle(id)}
              style={styles.role}
            />
          );
        })}
      {!boundArea && areas.length > 0 && chosen.length > 0 && (
        <View style={styles.areas}>
          <Section title={t("target.area")}>
            <FilterChips
              label={t("target.area")}
              options={[
                { value: allAreas, label: t("target.allAreas") },
                ...areas.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={draft.targetAreaId ?? allAreas}
              onChange={(value) => onChange({ targetAreaId: value === allAreas ? undefined : value })}
            />
          </Section>
        </View>
      )}
      <Divider style={styles.divider} />
      <SwitchRow
        title={t("target.askConfirmation")}
        subtitle={t("target.askConfirmationHint")}
        disabled={chosen.length === 0}
        value={Boolean(draft.asksConfirmation)}
        onChange={(asks) => onChange({ asksConfirmation: asks || undefined })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  about: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  role: { minHeight: 48 },
  areas: { paddingHorizontal: space.lg, paddingTop: space.sm },
  divider: { marginVertical: space.sm },
});
