import {useState, type ReactNode} from 'react';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../api/limits';
import {FormTextField} from '../../components/FormTextField';
import {IconButton} from '../../components/IconButton';

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  isNewPassword: boolean;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues>({
  isNewPassword,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactNode {
  const {t} = useTranslation();
  const [isMasked, setIsMasked] = useState(true);

  return (
    <FormTextField
      {...fieldProps}
      hint={
        isNewPassword
          ? t('auth.passwordHint', {minimum: LIMITS.passwordMin})
          : undefined
      }
      autoCapitalize="none"
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={isMasked}
      trailing={
        <IconButton
          icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
          label={t(isMasked ? 'auth.showPassword' : 'auth.hidePassword')}
          onPress={() => setIsMasked(!isMasked)}
        />
      }
    />
  );
}
