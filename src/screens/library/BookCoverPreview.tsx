import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BookCover} from '../../components/BookCover';
import type {BookFormValues} from './bookForm';

interface BookCoverPreviewProps {
  control: Control<BookFormValues>;
}

export function BookCoverPreview({control}: BookCoverPreviewProps): ReactNode {
  const {t} = useTranslation();
  const title = useWatch({control, name: 'title'});

  return (
    <View style={styles.preview}>
      <BookCover
        title={title.trim() || t('library.bookEditor.coverPlaceholder')}
        width={76}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {alignItems: 'center'},
});
