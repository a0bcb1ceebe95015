import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../api/limits';
import {Chip} from '../../components/Chip';
import {FormTextField} from '../../components/FormTextField';
import {IconButton} from '../../components/IconButton';
import {spacing} from '../../theme';
import {
  appendInterests,
  findInterestsError,
  includesInterest,
} from './profileSchema';
import type {ProfileForm} from './useProfileForm';

interface InterestsFieldProps {
  form: ProfileForm;
}

export function InterestsField({form}: InterestsFieldProps): ReactNode {
  const {t} = useTranslation();
  const interests = useWatch({control: form.control, name: 'interests'});
  const suggestions = t('settings.profile.suggestedInterests', {
    returnObjects: true,
  }).filter(interest => !includesInterest(interests, interest));

  const setInterests = (nextInterests: string[]): void => {
    form.setValue('interests', nextInterests, {shouldDirty: true});
    form.clearErrors('interestText');
  };

  const handleAddText = (): void => {
    const nextInterests = appendInterests(
      interests,
      form.getValues('interestText'),
    );
    const message = findInterestsError(nextInterests);
    if (message === null) {
      form.resetField('interestText');
      setInterests(nextInterests);
    } else {
      form.setError('interestText', {message});
    }
  };

  return (
    <View style={styles.container}>
      <FormTextField
        control={form.control}
        name="interestText"
        label={t('settings.profile.interests')}
        hint={t('settings.profile.interestsHint', {
          maximum: LIMITS.interestCount,
        })}
        placeholder={t('settings.profile.interestPlaceholder')}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={handleAddText}
        trailing={
          <IconButton
            icon="plus"
            color="primary"
            label={t('settings.profile.addInterest')}
            onPress={handleAddText}
          />
        }
      />
      <View style={styles.chips}>
        {interests.map(interest => (
          <Chip
            key={interest}
            label={interest}
            accessibilityLabel={t('settings.profile.removeInterest', {
              interest,
            })}
            trailingIcon="close"
            onPress={() =>
              setInterests(interests.filter(item => item !== interest))
            }
          />
        ))}
        {interests.length < LIMITS.interestCount &&
          suggestions.map(interest => (
            <Chip
              key={interest}
              label={interest}
              accessibilityLabel={t('settings.profile.addSuggestedInterest', {
                interest,
              })}
              leadingIcon="plus"
              isOutlined
              onPress={() => setInterests([...interests, interest])}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
