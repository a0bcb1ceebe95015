import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import type {RootScreenProps} from '../../navigation/types';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveProfile} from '../../store/profile/thunks';
import {showSnackbar} from '../../store/snackbar/slice';
import {ProfileFields} from './ProfileFields';
import type {ProfileDetails} from './profileSchema';
import {useProfileForm, type ProfileForm} from './useProfileForm';

/** Omits untouched fields, which another device may have changed since the form opened. */
function pickEditedFields(
  {name, dateOfBirth, occupation, interests}: ProfileDetails,
  dirtyFields: ProfileForm['formState']['dirtyFields'],
): Partial<ProfileDetails> {
  return {
    ...(dirtyFields.name && {name}),
    ...(dirtyFields.dateOfBirth && {dateOfBirth}),
    ...(dirtyFields.occupation && {occupation}),
    ...((dirtyFields.interests || dirtyFields.interestText) && {interests}),
  };
}

export function ProfileScreen({
  navigation,
}: RootScreenProps<'Profile'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const form = useProfileForm();
  const {isDirty, dirtyFields} = form.formState;
  const {discardDialog, allowRemoval} = useUnsavedChangesGuard(isDirty);
  const {submitForm, isSubmitting, errorNotice} = useFormSubmission(
    form,
    async values => {
      await dispatch(saveProfile(pickEditedFields(values, dirtyFields)));
      dispatch(showSnackbar(t('settings.profile.saved')));
      allowRemoval();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );

  return (
    <ScrollScreen
      footer={
        <>
          {errorNotice}
          <Button
            label={t('common.save')}
            isDisabled={!isOnline}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      {!isOnline && (
        <Notice
          icon="cloud-off-outline"
          title={t('settings.offlineTitle')}
          message={t('settings.profile.offline')}
        />
      )}
      <ProfileFields form={form} />
      {discardDialog}
    </ScrollScreen>
  );
}
