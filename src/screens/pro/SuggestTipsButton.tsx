import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {showSnackbar} from '../../store/snackbar/slice';
import {PillButton} from './PillButton';
import {useAiPrerequisiteRoute} from './useAiPrerequisiteRoute';

interface SuggestTipsButtonProps {
  bookId: string;
}

export function SuggestTipsButton({bookId}: SuggestTipsButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const prerequisiteRoute = useAiPrerequisiteRoute();

  const handlePress = (): void => {
    if (!isOnline) {
      dispatch(showSnackbar(t('pro.suggest.offlineMessage')));
    } else if (prerequisiteRoute) {
      navigation.navigate(prerequisiteRoute);
    } else {
      navigation.navigate('CandidateTips', {bookId});
    }
  };

  return (
    <PillButton
      variant="accent"
      icon={isOnline ? 'creation' : 'cloud-off-outline'}
      label={t('pro.suggest.title')}
      onPress={handlePress}
    />
  );
}
