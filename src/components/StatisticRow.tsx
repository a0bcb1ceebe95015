import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';

interface StatisticRowProps {
  statistics: Array<{value: string; label: string}>;
}

export function StatisticRow({statistics}: StatisticRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {statistics.map(({value, label}) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.card}>
          <AppText
            variant="stateTitle"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.6}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  card: {flex: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.xs},
});
