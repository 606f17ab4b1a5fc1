import { awardSchema, coinLimits } from "@business-messaging/contract";
import { nanoid } from "@reduxjs/toolkit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Form, Notice, NumberField, PickerField, Sheet, SubmitButton, TextField } from "@/components/ui";
import { useAllowanceText } from "@/hooks/useAllowanceText";
import { usePeopleSearch } from "@/hooks/usePeopleSearch";
import { useAwardMutation } from "@/services/coins";
import { selectIsOnline } from "@/store/connection";
import { useAppSelector } from "@/store/hooks";

interface CelebrateSheetProps {
  visible: boolean;
  channelId: string;
  onClose: () => void;
}

function CelebrateForm({ channelId, onClose }: Omit<CelebrateSheetProps, "visible">): ReactNode {
  const { t } = useTranslation("coins");
  const [clientId] = useState(() => nanoid());
  const [award] = useAwardMutation();
  const allowance = useAllowanceText();
  const isOnline = useAppSelector(selectIsOnline);
  const searchTeammates = usePeopleSearch({ channelId, withoutMe: true });
  return (
    <Form
      schema={awardSchema}
      initialValues={{ clientId, channelId, recipientId: null, message: "", amount: 10 }}
      onSubmit={(values) => award(values).unwrap().then(onClose)}
    >
      <PickerField name="recipientId" label={t("teammate")} search={searchTeammates} />
      <TextField name="message" label={t("celebrate.message")} multiline />
      <NumberField
        name="amount"
        label={t("celebrate.amount", { max: coinLimits.awardAmount })}
        hint={allowance}
      />
      {!isOnline && <Notice tone="amber" text={t("celebrate.offline")} />}
      <SubmitButton icon="sparkles" label={t("celebrate.send")} disabled={!isOnline} />
    </Form>
  );
}

export function CelebrateSheet({ visible, ...props }: CelebrateSheetProps): ReactNode {
  const { t } = useTranslation("coins");
  return (
    <Sheet visible={visible} title={t("celebrate.title")} onClose={props.onClose}>
      <CelebrateForm {...props} />
    </Sheet>
  );
}
