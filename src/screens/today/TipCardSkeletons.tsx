import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';
import {SkeletonGroup} from '../../components/SkeletonGroup';
import {spacing} from '../../theme';

const LAST_LINE_WIDTHS = ['70%', '45%', '85%'] as const;

export function TipCardSkeletons(): ReactNode {
  return (
    <SkeletonGroup>
      {LAST_LINE_WIDTHS.map(lastLineWidth => (
        <Card key={lastLineWidth} style={styles.card}>
          <Skeleton height={16} />
          <Skeleton height={16} width={lastLineWidth} />
          <View style={styles.bookRow}>
            <Skeleton width={24} height={35} borderRadius={4} />
            <Skeleton width="40%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  bookRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
