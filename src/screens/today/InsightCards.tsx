import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Insight} from '../../api/models';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {spacing} from '../../theme';
import {InsightSources} from './InsightSources';

interface InsightCardsProps {
  insights: Insight[];
}

export function InsightCards({insights}: InsightCardsProps): ReactNode {
  const {t} = useTranslation();

  return insights.map(({id, position, title, body, sourceTipIds}) => (
    <Card key={id} style={styles.card}>
      <Badge
        tone="accent"
        icon="creation"
        label={t('today.insights.position', {position, total: insights.length})}
      />
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      <AppText variant="paragraph">{body}</AppText>
      <InsightSources tipIds={sourceTipIds} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingBottom: spacing.md},
});
