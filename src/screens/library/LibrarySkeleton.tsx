import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';
import {SkeletonGroup} from '../../components/SkeletonGroup';
import {radii, sizes, spacing} from '../../theme';

const TITLE_WIDTHS = ['80%', '55%', '70%', '45%', '65%'] as const;

export function LibrarySkeleton(): ReactNode {
  const {t} = useTranslation();

  return (
    <SkeletonGroup label={t('library.loading.label')}>
      <Skeleton height={sizes.touchTarget} borderRadius={radii.button} />
      <Card style={styles.card}>
        {TITLE_WIDTHS.map(titleWidth => (
          <View key={titleWidth} style={styles.row}>
            <Skeleton width={44} height={64} />
            <View style={styles.texts}>
              <Skeleton width={titleWidth} height={16} />
              <Skeleton width="40%" />
              <Skeleton width="25%" />
            </View>
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xl},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: spacing.sm},
});
