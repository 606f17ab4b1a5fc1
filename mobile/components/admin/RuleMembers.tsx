import type { AudienceRuleInput } from "@business-messaging/contract";
import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice, Pill, Row, Section, Text } from "@/components/ui";
import { errorText } from "@/core/i18n";
import { adminApi } from "@/services/admin";

/** Who the rule in the form around it takes in, as the admin edits it. */
export function RuleMembers(): ReactNode {
  const { t } = useTranslation(["admin", "common"]);
  const { audienceRoleIds, audienceLocationIds, memberIds } = useFormikContext<AudienceRuleInput>().values;
  const { data, error, refetch } = adminApi.useRulePreviewQuery({
    audienceRoleIds,
    audienceLocationIds,
    memberIds,
  });

  if (error)
    return (
      <Notice
        tone="red"
        text={errorText(error)}
        action={{ label: t("common:actions.retry"), onPress: refetch }}
      />
    );
  if (!data) return null;
  if (data.memberCount === 0) return <Notice tone="amber" text={t("channels.nobody")} />;
  const unlisted = data.memberCount - data.members.length;
  return (
    <Section title={t("channels.memberCount", { count: data.memberCount })}>
      <Row wrap testID="rule-members">
        {data.members.map(({ id, displayName }) => (
          <Pill key={id} label={displayName} />
        ))}
        {unlisted > 0 && <Text color="muted">{t("andMore", { count: unlisted })}</Text>}
      </Row>
    </Section>
  );
}
