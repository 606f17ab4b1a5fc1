import { grantSchema } from "@business-messaging/contract";
import { nanoid } from "@reduxjs/toolkit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Form, NumberField, PickerField, Screen, SubmitButton, toast } from "@/components/ui";
import { usePeopleSearch } from "@/hooks/usePeopleSearch";
import { useGrantMutation } from "@/services/coins";

export function GrantScreen(): ReactNode {
  const { t } = useTranslation("coins");
  const [clientId, setClientId] = useState(() => nanoid());
  const [grant] = useGrantMutation();
  const searchPeople = usePeopleSearch();
  return (
    <Form
      key={clientId}
      schema={grantSchema}
      initialValues={{ clientId, userId: null, amount: undefined }}
      onSubmit={async (values) => {
        await grant(values).unwrap();
        toast(t("grant.done"));
        setClientId(nanoid());
      }}
    >
      <Screen width="form">
        <PickerField name="userId" label={t("teammate")} search={searchPeople} />
        <NumberField name="amount" label={t("coins")} />
        <SubmitButton label={t("grant.send")} />
      </Screen>
    </Form>
  );
}
