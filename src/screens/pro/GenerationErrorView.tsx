import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StateView} from '../../components/StateView';
import {useAiPrerequisiteRoute} from './useAiPrerequisiteRoute';

const ERROR_STATES = {
  generation_failed: {icon: 'lightbulb-off-outline', isRetryable: true},
  unreachable: {icon: 'cloud-alert-outline', isRetryable: true},
  unknown_book: {icon: 'book-search-outline', isRetryable: true},
  no_new_candidates: {icon: 'check-all', isRetryable: false},
  generation_limit_reached: {icon: 'weather-night', isRetryable: false},
  pro_required: {icon: 'lock-outline', isRetryable: true},
  ai_consent_required: {icon: 'creation', isRetryable: true},
  offline: {icon: 'cloud-off-outline', isRetryable: false},
} as const;

interface GenerationErrorViewProps {
  bookId: string;
  errorCode: string;
  onRetry: () => void;
}

export function GenerationErrorView({
  bookId,
  errorCode,
  onRetry,
}: GenerationErrorViewProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const prerequisiteRoute = useAiPrerequisiteRoute();
  const stateName = hasErrorState(errorCode) ? errorCode : 'generation_failed';
  const {icon, isRetryable} = ERROR_STATES[stateName];

  const handleRetry = (): void => {
    if (prerequisiteRoute) {
      navigation.navigate(prerequisiteRoute);
    } else {
      onRetry();
    }
  };

  return (
    <ScrollScreen>
      <StateView
        icon={icon}
        tone="accent"
        title={t(`pro.candidates.errors.${stateName}.title`)}
        message={t(`pro.candidates.errors.${stateName}.message`)}>
        {isRetryable && (
          <Button
            label={
              prerequisiteRoute
                ? t(`pro.candidates.open.${prerequisiteRoute}`)
                : t('common.retry')
            }
            onPress={handleRetry}
          />
        )}
        <Button
          variant={isRetryable ? 'secondary' : 'primary'}
          label={t('pro.candidates.writeMyOwn')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('TipEditor', {bookId}))
          }
        />
        {stateName === 'unknown_book' && (
          <Button
            variant="text"
            label={t('library.bookEditor.editTitle')}
            onPress={() => navigation.navigate('BookEditor', {bookId})}
          />
        )}
      </StateView>
    </ScrollScreen>
  );
}

function hasErrorState(
  errorCode: string,
): errorCode is keyof typeof ERROR_STATES {
  return errorCode in ERROR_STATES;
}
