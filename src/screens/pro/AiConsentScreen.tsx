import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {translateError} from '../../api/translateError';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CollapsingHeaderScrollView} from '../../components/CollapsingHeaderScrollView';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/types';
import {useServices} from '../../services/ServicesContext';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectHasAiConsent} from '../../store/profile/selectors';
import {setAiConsent} from '../../store/profile/thunks';
import {spacing} from '../../theme';
import {FeatureRow} from './FeatureRow';
import {LegalLink} from './LegalLink';
import {ModalToolbar} from './ModalToolbar';
import {ProHeader} from './ProHeader';

export function AiConsentScreen({
  navigation,
}: RootScreenProps<'AiConsent'>): ReactNode {
  const {t} = useTranslation();
  const {config} = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasAiConsent = useAppSelector(selectHasAiConsent);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    if (hasAiConsent) {
      navigation.goBack();
    }
  }, [hasAiConsent, navigation]);

  const grantConsent = async (): Promise<void> => {
    setErrorMessage(null);
    setIsSaving(true);
    try {
      await dispatch(setAiConsent(true));
    } catch (error) {
      setErrorMessage(translateError(error));
    }
    setIsSaving(false);
  };

  return (
    <Screen
      footer={
        <>
          {!isOnline && (
            <Notice
              icon="cloud-off-outline"
              title={t('pro.paywall.offlineTitle')}
              message={t('pro.consent.offlineMessage')}
            />
          )}
          {isOnline && errorMessage !== null && (
            <Notice
              icon="alert-circle-outline"
              tone="error"
              message={errorMessage}
            />
          )}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('pro.consent.decline')}
              onPress={navigation.goBack}
              style={styles.button}
            />
            <Button
              label={t('pro.consent.allow')}
              isLoading={isSaving}
              isDisabled={!isOnline}
              onPress={grantConsent}
              style={styles.button}
            />
          </View>
        </>
      }>
      <CollapsingHeaderScrollView
        header={
          <ProHeader
            toolbar={<ModalToolbar />}
            overline={t('pro.consent.overline')}
            title={t('pro.consent.headline')}
          />
        }
        collapsedHeader={<ModalToolbar />}>
        <AppText>{t('pro.consent.introduction')}</AppText>
        <Card style={styles.card}>
          <AppText role="heading" variant="captionStrong" color="textSecondary">
            {t('pro.consent.sentHeading')}
          </AppText>
          <FeatureRow
            icon="creation"
            tone="accent"
            title={t('pro.consent.insightsTitle')}
            description={t('pro.consent.insightsData')}
          />
          <FeatureRow
            icon="lightbulb-on-outline"
            tone="accent"
            title={t('pro.consent.suggestionsTitle')}
            description={t('pro.consent.suggestionsData')}
          />
        </Card>
        <Card style={styles.card}>
          <AppText role="heading" variant="captionStrong" color="textSecondary">
            {t('pro.consent.neverSentHeading')}
          </AppText>
          <FeatureRow
            icon="shield-lock-outline"
            title={t('pro.consent.identityTitle')}
            description={t('pro.consent.identityData')}
          />
        </Card>
        <View>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('pro.consent.reversible')}
          </AppText>
          <LegalLink
            label={t('pro.consent.privacyPolicy')}
            url={config.privacyUrl}
          />
        </View>
      </CollapsingHeaderScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  buttons: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1},
});
