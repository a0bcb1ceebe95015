import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import {Toggle} from '../../components/Toggle';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {useAiPrerequisiteRoute} from './useAiPrerequisiteRoute';

interface SuggestTipsToggleProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** `value` is true while the user has asked for suggestions and is able to get them. */
export function SuggestTipsToggle({
  value,
  onValueChange,
}: SuggestTipsToggleProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const prerequisiteRoute = useAiPrerequisiteRoute();
  const [isRequested, setIsRequested] = useState(value);
  const isEnabled = isRequested && isOnline && prerequisiteRoute === null;
  const description = t(
    prerequisiteRoute === 'AiConsent'
      ? 'pro.suggest.needsConsent'
      : 'pro.suggest.description',
  );

  useEffect(() => {
    if (value !== isEnabled) {
      onValueChange(isEnabled);
    }
  }, [isEnabled, onValueChange, value]);

  const handleChange = (isOn: boolean): void => {
    setIsRequested(isOn);
    if (isOn && prerequisiteRoute) {
      Keyboard.dismiss();
      navigation.navigate(prerequisiteRoute);
    }
  };

  return (
    <Card style={styles.card}>
      <IconCircle icon="creation" tone="accent" />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{t('pro.suggest.title')}</AppText>
          <Badge tone="accent" label={t('pro.badge')} />
        </View>
        <AppText variant="secondary" color="textSecondary">
          {isOnline ? description : t('pro.offline')}
        </AppText>
      </View>
      <Toggle
        label={t('pro.suggest.title')}
        isOn={value}
        isDisabled={!isOnline}
        onChange={handleChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
