import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {createThemedStyles, spacing} from '../theme';
import {Button} from './Button';
import {GradientHeader} from './GradientHeader';
import {StateView} from './StateView';

/** Replaces the navigator after a render error, so it cannot use `Screen`. */
export function CrashFallback({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <>
      <GradientHeader title={t('common.appName')} />
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={styles.content}>
        <StateView
          icon="alert-circle-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        </StateView>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrollView: {backgroundColor: colors.background},
  content: {flexGrow: 1, padding: spacing.lg},
}));
