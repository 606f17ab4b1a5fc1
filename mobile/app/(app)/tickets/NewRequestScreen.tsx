import { subjectFrom, textFor, ticketFormSchema, yup, type TicketForm } from "@business-messaging/contract";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DepartmentField, PhotoField } from "@/components/tickets/RequestFields";
import {
  EmptyState,
  Form,
  LoadingState,
  Notice,
  photoFormData,
  Screen,
  SubmitButton,
  TextField,
  type Photo,
} from "@/components/ui";
import { replace, type ScreenProps } from "@/core/navigation";
import { useDirectory } from "@/hooks/useDirectory";
import { useMe } from "@/hooks/useMe";
import { ticketsApi } from "@/services/tickets";
import { selectIsOnline } from "@/store/connection";
import { useAppSelector } from "@/store/hooks";
import { selectMessage } from "@/store/messages";
import { selectTicket } from "@/store/tickets";

const schema = ticketFormSchema.shape({ photo: yup.mixed<Photo>().nullable() });

/** What the form starts with: a message's words as this member reads them, or a closed ticket's subject. */
function useStartingValues({
  channelId = "",
  messageId = "",
  ticketId = "",
}: ScreenProps<"NewRequest">["route"]["params"] = {}): TicketForm {
  const me = useMe();
  const message = useAppSelector((state) => selectMessage(state, channelId, messageId));
  const earlier = useAppSelector((state) => selectTicket(state, ticketId));
  const description = message
    ? message.senderId === me.id
      ? message.body
      : textFor(message, me.language)
    : "";
  return {
    departmentId: earlier?.departmentId ?? "",
    subject: earlier?.subject ?? subjectFrom(description),
    description,
  };
}

export function NewRequestScreen({ route }: ScreenProps<"NewRequest">): ReactNode {
  const { t } = useTranslation("tickets");
  const departments = useDirectory()?.departments.filter(({ acceptsTickets }) => acceptsTickets);
  const isOnline = useAppSelector(selectIsOnline);
  const starting = useStartingValues(route.params);
  const [raise] = ticketsApi.useRaiseTicketMutation();
  // The same for every attempt, so that one whose answer was lost makes no second ticket.
  const [clientId] = useState(randomUUID);

  async function send({ photo, ...fields }: yup.InferType<typeof schema>): Promise<void> {
    const request = { ...fields, clientId };
    const form = photo && (await photoFormData(photo));
    for (const [name, value] of Object.entries(request)) form?.append(name, value);
    const ticket = await raise(form ?? request).unwrap();
    replace("Ticket", { ticketId: ticket.id });
  }

  if (!departments) return <LoadingState />;
  const [first, second] = departments;
  if (!first)
    return (
      <EmptyState
        icon="briefcase-outline"
        title={t("form.noDepartments")}
        hint={t("form.noDepartmentsHint")}
      />
    );
  return (
    <Form
      schema={schema}
      initialValues={{ ...starting, ...(!second && { departmentId: first.id }), photo: null }}
      onSubmit={send}
    >
      <Screen width="form" footer={<SubmitButton icon="send" label={t("form.send")} disabled={!isOnline} />}>
        {!isOnline && <Notice tone="amber" icon="cloud-offline-outline" text={t("form.offline")} />}
        <DepartmentField name="departmentId" departments={departments} />
        <TextField name="subject" label={t("form.subject")} placeholder={t("form.subjectPlaceholder")} />
        <TextField
          multiline
          name="description"
          label={t("form.description")}
          placeholder={t("form.descriptionPlaceholder")}
          hint={t("form.descriptionHint")}
        />
        <PhotoField name="photo" />
      </Screen>
    </Form>
  );
}
