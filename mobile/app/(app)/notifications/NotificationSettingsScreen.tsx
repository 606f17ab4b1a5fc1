import {
  notificationTopics,
  type NotificationSettingsChange,
  type NotificationTopic,
} from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ErrorState,
  ListRow,
  LoadingState,
  Picker,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  toastError,
} from "@/components/ui";
import { selectChannels } from "@/store/channels";
import { selectSyncFailure, syncRequested } from "@/store/connection";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { changeNotificationSettings, setChannelMuted } from "@/store/notifications";
import { PermissionNotice } from "./PermissionNotice";
import { QuietHoursSection } from "./QuietHoursSection";

function MutedChannels({ mutedIds }: { mutedIds: string[] }): ReactNode {
  const { t } = useTranslation("notifications");
  const dispatch = useAppDispatch();
  const channels = useAppSelector(selectChannels);
  const [isPicking, setPicking] = useState(false);
  const setMuted = (id: string, muted: boolean) => dispatch(setChannelMuted(id, muted)).catch(toastError);

  return (
    <Section title={t("muted.title")}>
      <RowGroup>
        {channels
          .filter(({ id }) => mutedIds.includes(id))
          .map(({ id, localName }) => (
            <ListRow
              key={id}
              icon="notifications-off"
              tone="neutral"
              title={localName}
              trailing={
                <Button
                  compact
                  variant="text"
                  label={t("muted.unmute")}
                  aria-label={t("muted.unmuteNamed", { channel: localName })}
                  onPress={() => setMuted(id, false)}
                />
              }
            />
          ))}
        <ListRow
          icon="add"
          title={t("muted.add")}
          subtitle={t("muted.hint")}
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      <Picker
        visible={isPicking}
        title={t("muted.add")}
        options={channels
          .filter(({ id }) => !mutedIds.includes(id))
          .map(({ id, localName }) => ({ value: id, label: localName }))}
        selected={[]}
        onPick={({ value }) => setMuted(value, true)}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation("notifications");
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.notifications.settings);
  const failure = useAppSelector(selectSyncFailure);
  // A switch moves at once, and the next change builds on it. It moves back if the server does not take it.
  const [unsaved, setUnsaved] = useState<NotificationSettingsChange | null>(null);

  if (!saved)
    return failure ? (
      <ErrorState error={failure} onRetry={() => dispatch(syncRequested())} />
    ) : (
      <LoadingState />
    );
  const { mutedTopics, mutedChannelIds, quietHours } = { ...saved, ...unsaved };

  async function change(more: NotificationSettingsChange): Promise<void> {
    const changes = { ...unsaved, ...more };
    setUnsaved(changes);
    await dispatch(changeNotificationSettings(changes)).catch(toastError);
    setUnsaved((latest) => (latest === changes ? null : latest));
  }

  const switchTopic = (topic: NotificationTopic, isOn: boolean) =>
    change({ mutedTopics: isOn ? mutedTopics.filter((each) => each !== topic) : [...mutedTopics, topic] });

  return (
    <Screen width="form">
      <PermissionNotice />
      <QuietHoursSection value={quietHours} onChange={(value) => change({ quietHours: value })} />
      <Section title={t("topicsTitle")}>
        <RowGroup>
          {notificationTopics.map((topic) => (
            <SwitchRow
              key={topic}
              title={t(`topics.${topic}`)}
              value={!mutedTopics.includes(topic)}
              onChange={(isOn) => switchTopic(topic, isOn)}
            />
          ))}
        </RowGroup>
      </Section>
      <MutedChannels mutedIds={mutedChannelIds} />
    </Screen>
  );
}
