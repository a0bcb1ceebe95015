import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {BookPreview} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Sheet} from '../../components/Sheet';
import {createThemedStyles, radii, spacing} from '../../theme';

interface PreviewBookSheetProps {
  book: BookPreview;
  isVisible: boolean;
  onClose: () => void;
}

export function PreviewBookSheet({
  book,
  isVisible,
  onClose,
}: PreviewBookSheetProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const remainingTipCount = book.newTipCount - book.sampleTips.length;
  const details = [
    book.author,
    t('transfer.preview.newTipCount', {count: book.newTipCount}),
    book.savedTipCount > 0 &&
      t('transfer.preview.savedTipCount', {count: book.savedTipCount}),
  ];

  return (
    <Sheet isVisible={isVisible} title={book.title} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AppText variant="secondary" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        {book.sampleTips.map((text, index) => (
          <View key={index} style={styles.tip}>
            <AppText variant="tipCompact">{text}</AppText>
          </View>
        ))}
        {remainingTipCount > 0 && (
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('transfer.preview.moreTipCount', {count: remainingTipCount})}
          </AppText>
        )}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  tip: {
    padding: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
