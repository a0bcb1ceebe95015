import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {PageIntroduction} from '../../components/PageIntroduction';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useAppDispatch} from '../../store/hooks';
import {requestPasswordReset} from '../../store/session/thunks';
import {resetRequestSchema} from './authSchemas';
import {EMAIL_INPUT_PROPS} from './emailInputProps';

interface ResetRequestFormProps {
  initialEmail: string;
  onCodeRequested: (email: string) => void;
}

export function ResetRequestForm({
  initialEmail,
  onCodeRequested,
}: ResetRequestFormProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: {email: initialEmail},
  });
  const {submitForm, isSubmitting, errorNotice} = useFormSubmission(
    form,
    async ({email}) => {
      await dispatch(requestPasswordReset({email}));
      onCodeRequested(email);
    },
  );

  return (
    <ScrollScreen
      footer={
        <>
          {errorNotice}
          <Button
            label={t('auth.reset.sendCode')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <PageIntroduction
        icon="lock-reset"
        title={t('auth.reset.requestTitle')}
        message={t('auth.reset.requestMessage')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
