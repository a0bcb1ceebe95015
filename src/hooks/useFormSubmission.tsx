import {useState, type ReactNode} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {toAppError, type AppError} from '../api/errors';
import {translateError, translateFieldErrors} from '../api/translateError';
import {Notice} from '../components/Notice';

interface FormSubmission {
  submitForm: () => void;
  clearErrors: () => void;
  isSubmitting: boolean;
  /** Shows a failure that belongs to no field. Render it above the submit button. */
  errorNotice: ReactNode;
}

/**
 * Validates `form`, passes its values to `sendRequest` and shows the failure, if any.
 * `fieldByErrorCode` names the field under which an error code is shown.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendRequest: (values: Output) => Promise<unknown>,
  fieldByErrorCode: Record<string, FieldPath<Values>> = {},
): FormSubmission {
  const {t} = useTranslation();
  const [formError, setFormError] = useState<AppError | null>(null);
  const {isSubmitting} = form.formState;

  const showError = (error: AppError): void => {
    const messageByField =
      error.code in fieldByErrorCode
        ? {[fieldByErrorCode[error.code]]: translateError(error)}
        : translateFieldErrors(error);
    const fieldNames = Object.keys(form.getValues()) as FieldPath<Values>[];
    const invalidFieldNames = fieldNames.filter(name => name in messageByField);
    for (const name of invalidFieldNames) {
      form.setError(name, {message: messageByField[name]});
    }
    setFormError(invalidFieldNames.length === 0 ? error : null);
  };

  const handleValidValues = async (values: Output): Promise<void> => {
    Keyboard.dismiss();
    try {
      await sendRequest(values);
    } catch (error) {
      showError(toAppError(error));
    }
  };

  const submitForm = (): void => {
    if (!isSubmitting) {
      setFormError(null);
      form.handleSubmit(handleValidValues)();
    }
  };

  const clearErrors = (): void => {
    form.clearErrors();
    setFormError(null);
  };

  const isUnreachable = formError?.code === 'unreachable';
  const errorNotice = formError && (
    <Notice
      tone="error"
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={translateError(formError)}
      action={
        isUnreachable
          ? {label: t('common.retry'), onPress: submitForm}
          : undefined
      }
    />
  );

  return {submitForm, clearErrors, isSubmitting, errorNotice};
}
