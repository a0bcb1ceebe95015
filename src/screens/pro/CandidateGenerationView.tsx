import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Book} from '../../api/models';
import {Card} from '../../components/Card';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Skeleton} from '../../components/Skeleton';
import {SkeletonGroup} from '../../components/SkeletonGroup';
import {spacing} from '../../theme';
import {CandidateBookHeader} from './CandidateBookHeader';
import {CandidateReviewForm} from './CandidateReviewForm';
import {GenerationErrorView} from './GenerationErrorView';
import {useCandidateGeneration} from './useCandidateGeneration';

const SKELETON_LINE_WIDTHS = [
  '75%',
  '55%',
  '85%',
  '40%',
  '70%',
  '60%',
] as const;

interface CandidateGenerationViewProps {
  book: Book;
}

export function CandidateGenerationView({
  book,
}: CandidateGenerationViewProps): ReactNode {
  const {t} = useTranslation();
  const {generation, retryGeneration} = useCandidateGeneration(book);

  if (generation.status === 'ready') {
    return <CandidateReviewForm book={book} texts={generation.texts} />;
  }
  if (generation.status === 'failed') {
    return (
      <GenerationErrorView
        bookId={book.id}
        errorCode={generation.errorCode}
        onRetry={retryGeneration}
      />
    );
  }

  return (
    <ScrollScreen>
      <CandidateBookHeader
        title={book.title}
        caption={t('pro.candidates.generating')}
      />
      <SkeletonGroup label={t('pro.candidates.generating')}>
        {SKELETON_LINE_WIDTHS.map(width => (
          <Card key={width} style={styles.card}>
            <Skeleton width={20} height={20} borderRadius={4} />
            <View style={styles.lines}>
              <Skeleton />
              <Skeleton width={width} />
            </View>
          </Card>
        ))}
      </SkeletonGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md},
  lines: {flex: 1, gap: spacing.lg, paddingVertical: spacing.xs},
});
