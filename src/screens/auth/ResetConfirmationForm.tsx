import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../api/limits';
import {translateError} from '../../api/translateError';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {PageIntroduction} from '../../components/PageIntroduction';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import {useAppDispatch} from '../../store/hooks';
import {
  confirmPasswordReset,
  requestPasswordReset,
} from '../../store/session/thunks';
import {showSnackbar} from '../../store/snackbar/slice';
import {resetConfirmationSchema} from './authSchemas';
import {PasswordField} from './PasswordField';

interface ResetConfirmationFormProps {
  email: string;
}

export function ResetConfirmationForm({
  email,
}: ResetConfirmationFormProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const [isResending, setIsResending] = useState(false);
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: {code: '', password: ''},
  });
  const {submitForm, isSubmitting, errorNotice} = useFormSubmission(
    form,
    values => dispatch(confirmPasswordReset({email, ...values})),
    {invalid_reset_code: 'code'},
  );
  useAnnouncement(t('auth.reset.confirmTitle'));

  const handleResend = async (): Promise<void> => {
    setIsResending(true);
    try {
      await dispatch(requestPasswordReset({email}));
      form.resetField('code');
      dispatch(showSnackbar(t('auth.reset.codeResent')));
    } catch (error) {
      dispatch(showSnackbar(translateError(error)));
    }
    setIsResending(false);
  };

  return (
    <ScrollScreen
      footer={
        <>
          {errorNotice}
          <Button
            label={t('auth.reset.confirm')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      {!isKeyboardVisible && (
        <PageIntroduction
          icon="email-fast-outline"
          title={t('auth.reset.confirmTitle')}
          message={t('auth.reset.confirmMessage', {email})}
        />
      )}
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        hint={t('auth.reset.codeHint', {length: LIMITS.resetCode})}
        autoComplete="one-time-code"
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.reset.newPassword')}
        isNewPassword
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        label={t('auth.reset.resendCode')}
        isLoading={isResending}
        onPress={handleResend}
      />
    </ScrollScreen>
  );
}
