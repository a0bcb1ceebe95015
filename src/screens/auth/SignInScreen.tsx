import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CollapsingHeaderScrollView} from '../../components/CollapsingHeaderScrollView';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectExpiredEmail,
  selectIsSessionExpired,
} from '../../store/session/selectors';
import {signIn, signUp} from '../../store/session/thunks';
import {spacing} from '../../theme';
import {signInSchema, signUpSchema} from './authSchemas';
import {EMAIL_INPUT_PROPS} from './emailInputProps';
import {LegalAgreement} from './LegalAgreement';
import {PasswordField} from './PasswordField';
import {SignInHeader} from './SignInHeader';

type AuthMode = 'signIn' | 'signUp';

const AUTH_MODES: AuthMode[] = ['signIn', 'signUp'];

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const expiredEmail = useAppSelector(selectExpiredEmail);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const [mode, setMode] = useState<AuthMode>('signIn');
  const isSignUp = mode === 'signUp';
  const form = useForm({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: {email: expiredEmail ?? '', password: ''},
  });
  const {submitForm, clearErrors, isSubmitting, errorNotice} =
    useFormSubmission(
      form,
      credentials =>
        dispatch(isSignUp ? signUp(credentials) : signIn(credentials)),
      {email_taken: 'email'},
    );

  const handleModeChange = (nextMode: AuthMode): void => {
    clearErrors();
    setMode(nextMode);
  };

  const handleForgotPassword = (): void => {
    navigation.navigate('PasswordReset', {email: form.getValues('email')});
  };

  const submitButtonProps = {
    label: t(`auth.${mode}`),
    isLoading: isSubmitting,
    onPress: submitForm,
  };

  return (
    <Screen footer={isKeyboardVisible && <Button {...submitButtonProps} />}>
      <CollapsingHeaderScrollView
        header={<SignInHeader isKeyboardVisible={isKeyboardVisible} />}
        contentStyle={styles.content}>
        <SegmentedControl
          options={AUTH_MODES.map(value => ({
            value,
            label: t(`auth.${value}`),
          }))}
          value={mode}
          onChange={handleModeChange}
        />
        {isSessionExpired && !isSignUp && (
          <Notice icon="lock-clock" message={t('auth.sessionExpired')} />
        )}
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('auth.email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          isNewPassword={isSignUp}
          onSubmitEditing={submitForm}
        />
        {errorNotice}
        {!isKeyboardVisible && (
          <Button {...submitButtonProps} style={styles.submitButton} />
        )}
        {isSignUp ? (
          <LegalAgreement />
        ) : (
          <Button
            variant="text"
            label={t('auth.forgotPassword')}
            onPress={handleForgotPassword}
          />
        )}
      </CollapsingHeaderScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.xl, paddingBottom: spacing.xxl + spacing.lg},
  submitButton: {marginTop: spacing.sm},
});
