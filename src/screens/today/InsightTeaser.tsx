import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {spacing} from '../../theme';

interface InsightTeaserProps {
  reason: 'locked' | 'consentRequired';
}

export function InsightTeaser({reason}: InsightTeaserProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLocked = reason === 'locked';

  return (
    <Card style={styles.card}>
      <Badge
        tone="accent"
        icon={isLocked ? 'lock' : 'creation'}
        label={t('today.insights.badge')}
      />
      <AppText variant="cardTitle">
        {t(`today.insights.${reason}.title`)}
      </AppText>
      <AppText variant="paragraph">
        {t(`today.insights.${reason}.message`)}
      </AppText>
      <Button
        label={t(`today.insights.${reason}.action`)}
        onPress={() => navigation.navigate(isLocked ? 'Paywall' : 'AiConsent')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  button: {marginTop: spacing.xs},
});
