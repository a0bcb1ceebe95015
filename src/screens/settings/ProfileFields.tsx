import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../components/DateField';
import {FormTextField} from '../../components/FormTextField';
import {selectLocalDate} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {InterestsField} from './InterestsField';
import type {ProfileForm} from './useProfileForm';

const DEFAULT_DATE_OF_BIRTH = '1995-01-01';

interface ProfileFieldsProps {
  form: ProfileForm;
}

export function ProfileFields({form}: ProfileFieldsProps): ReactNode {
  const {t} = useTranslation();
  const localDate = useAppSelector(selectLocalDate);
  const {control} = form;
  const dateOfBirth = useController({control, name: 'dateOfBirth'});

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('settings.profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        label={t('settings.profile.dateOfBirth')}
        value={dateOfBirth.field.value}
        error={dateOfBirth.fieldState.error?.message}
        dateStyle="long"
        defaultDate={DEFAULT_DATE_OF_BIRTH}
        maximumDate={localDate}
        onChange={dateOfBirth.field.onChange}
      />
      <FormTextField
        control={control}
        name="occupation"
        label={t('settings.profile.occupation')}
        hint={t('common.optional')}
        autoCapitalize="sentences"
        textContentType="jobTitle"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('interestText')}
      />
      <InterestsField form={form} />
    </>
  );
}
