import { yup } from "@business-messaging/contract";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import {
  FormikProvider,
  setIn,
  useFormik,
  useFormikContext,
  type FormikErrors,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
} from "formik";
import { use, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "@/core/i18n";
import { failureOf, type Failure } from "@/services/api";
import { Button, type ButtonProps } from "./Button";
import { confirmDiscard } from "./overlay-state";
import { UnsavedSheetContext } from "./Sheet";
import { Notice } from "./States";
import { Text } from "./Text";

interface FormProps<Values extends FormikValues, Valid> {
  /** From the contract, so that the form refuses just what the server would. */
  schema: yup.Schema<Valid> | yup.Lazy<Valid>;
  initialValues: Values;
  /** Gets the values as the schema casts them. Throw (or `.unwrap()`) to show a failure; the values stay. */
  onSubmit: (values: Valid, form: FormikHelpers<Values>) => unknown;
  /** Whether to ask before leaving the screen or closing the sheet with changes. */
  guard?: boolean;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

function problemsIn<Values>(schema: Pick<yup.Schema, "validateSync">, values: Values): FormikErrors<Values> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    // A field shows one problem, the last one set here: that it is missing matters most.
    const isMissing = (problem: yup.ValidationError) => Number(problem.type === "required");
    return error.inner
      .sort((a, b) => isMissing(a) - isMissing(b))
      .reduce((errors, { path = "", message }) => setIn(errors, path, errorText(message)), {});
  }
}

/** Formik over a contract schema. It draws nothing itself, so it may wrap a whole Screen. */
export function Form<Values extends FormikValues, Valid>({
  schema,
  initialValues,
  onSubmit,
  guard = true,
  children,
}: FormProps<Values, Valid>): ReactNode {
  const { language } = useTranslation().i18n;
  const isSending = useRef(false);
  const [saved, setSaved] = useState<Values>();
  const form = useFormik<Values>({
    initialValues,
    validate: (values) => problemsIn(schema, values),
    onSubmit: async (values, helpers) => {
      if (isSending.current) return;
      isSending.current = true;
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.cast(values) as Valid, helpers);
        setSaved(values);
      } catch (error) {
        const failure = failureOf(error);
        if (failure.field && failure.field in values)
          helpers.setFieldError(failure.field, errorText(failure));
        else helpers.setStatus(failure);
      } finally {
        isSending.current = false;
      }
    },
  });

  const { validateForm } = form;
  useEffect(() => {
    void validateForm();
  }, [language, validateForm]);

  return (
    <FormikProvider value={form}>
      {guard && <UnsavedGuard isUnsaved={form.dirty && !form.isSubmitting && form.values !== saved} />}
      {typeof children === "function" ? children(form) : children}
    </FormikProvider>
  );
}

/** Asks before the sheet around it closes or, outside a sheet, before the screen is left. */
export function UnsavedGuard({ isUnsaved }: { isUnsaved: boolean }): ReactNode {
  const tellSheet = use(UnsavedSheetContext);
  useEffect(() => {
    tellSheet?.(isUnsaved);
    return () => tellSheet?.(false);
  }, [tellSheet, isUnsaved]);
  return !tellSheet && <ScreenGuard isUnsaved={isUnsaved} />;
}

function ScreenGuard({ isUnsaved }: { isUnsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  usePreventRemove(isUnsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  return null;
}

/** The form's main button, under the reason why the last attempt failed. */
export function SubmitButton(props: Omit<ButtonProps, "onPress" | "loading">): ReactNode {
  const { submitForm, isSubmitting, isValid, submitCount, status } = useFormikContext();
  const failure = status as Failure | undefined;
  const { t } = useTranslation();
  return (
    <>
      {/* The field at fault may be scrolled out of view. */}
      {submitCount > 0 && !isValid && (
        <Text variant="caption" color="danger" align="center">
          {t("checkFields")}
        </Text>
      )}
      {failure && <Notice tone="red" text={errorText(failure)} />}
      <Button {...props} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
