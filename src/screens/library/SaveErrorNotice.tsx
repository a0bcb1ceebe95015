import type {ReactNode} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {Notice} from '../../components/Notice';

interface SaveErrorNoticeProps<Values extends FieldValues> {
  control: Control<Values>;
}

/** Shows the form's `root` error, if any. */
export function SaveErrorNotice<Values extends FieldValues>({
  control,
}: SaveErrorNoticeProps<Values>): ReactNode {
  const message = useFormState({control}).errors.root?.message;

  if (message === undefined) {
    return null;
  }

  return <Notice icon="alert-circle-outline" tone="error" message={message} />;
}
