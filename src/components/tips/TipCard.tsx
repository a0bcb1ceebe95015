import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {TipWithBook} from '../../api/models';
import {spacing} from '../../theme';
import {Card} from '../Card';
import {TipCardFooter} from './TipCardFooter';
import {TipContent} from './TipContent';
import {TipMetadata} from './TipMetadata';

interface TipCardProps extends TipWithBook {
  /** Uses the smaller type size of long lists. */
  isCompact?: boolean;
}

/** A tip with its book and actions. */
export const TipCard = memo(
  ({tip, book, isCompact = false}: TipCardProps): ReactNode => (
    <Card testID="tip-card" style={styles.card}>
      <TipContent tip={tip} isCompact={isCompact} />
      <TipMetadata tip={tip} />
      <TipCardFooter tip={tip} book={book} />
    </Card>
  ),
);

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingBottom: spacing.sm},
});
