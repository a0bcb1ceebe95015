import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CollapsingHeaderScrollView} from '../../components/CollapsingHeaderScrollView';
import {GradientHeader} from '../../components/GradientHeader';
import {Screen} from '../../components/Screen';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import {requestNotificationPermission} from '../../store/device/thunks';
import {useAppDispatch} from '../../store/hooks';
import {saveProfile} from '../../store/profile/thunks';
import {ProfileFields} from '../settings/ProfileFields';
import {useProfileForm} from '../settings/useProfileForm';
import {useSignOut} from '../settings/useSignOut';

export function OnboardingScreen(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {requestSignOut, signOutDialog} = useSignOut();
  const form = useProfileForm();
  const {submitForm, isSubmitting, errorNotice} = useFormSubmission(
    form,
    async values => {
      await dispatch(saveProfile(values));
      await dispatch(requestNotificationPermission());
    },
  );

  return (
    <Screen
      footer={
        <>
          {errorNotice}
          <Button
            label={t('auth.onboarding.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <CollapsingHeaderScrollView
        header={
          <GradientHeader
            title={t('auth.onboarding.title')}
            subtitle={t('auth.onboarding.subtitle')}
          />
        }>
        <ProfileFields form={form} />
        <Button
          variant="text"
          label={t('auth.onboarding.switchAccount')}
          onPress={requestSignOut}
          style={styles.signOutButton}
        />
      </CollapsingHeaderScrollView>
      {signOutDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOutButton: {marginTop: 'auto'},
});
