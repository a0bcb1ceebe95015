import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BookCover} from '../../components/BookCover';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';

interface CandidateBookHeaderProps {
  title: string;
  caption: string;
}

export function CandidateBookHeader({
  title,
  caption,
}: CandidateBookHeaderProps): ReactNode {
  useAnnouncement(caption);

  return (
    <View style={styles.header}>
      <BookCover title={title} width={32} />
      <View style={styles.texts}>
        <AppText variant="bookTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
