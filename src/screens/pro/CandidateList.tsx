import {useRef, type ComponentRef, type ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {MOTION_DURATION_MS, spacing} from '../../theme';
import {CandidateCard} from './CandidateCard';
import {CandidateEditor} from './CandidateEditor';
import type {CandidateFormValues} from './candidateForm';

interface CandidateListProps {
  control: Control<CandidateFormValues>;
  header: ReactNode;
  editedIndex: number | null;
  onEditedIndexChange: (index: number | null) => void;
}

/** A plain ScrollView: there are at most 20 rows, and recycling would unmount the open editor. */
export function CandidateList({
  control,
  header,
  editedIndex,
  onEditedIndexChange,
}: CandidateListProps): ReactNode {
  const candidates = useWatch({control, name: 'candidates'});
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const editorOffset = useRef(0);

  // Runs when the editor opens, and again when the keyboard resizes the list.
  const scrollToEditor = (): void => {
    if (editedIndex !== null) {
      scrollView.current?.scrollTo({y: editorOffset.current - spacing.md});
    }
  };

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToEditor}
      contentContainerStyle={styles.content}>
      {header}
      {candidates.map(({text}, index) =>
        index === editedIndex ? (
          <View
            key={`editor-${index}`}
            onLayout={event => {
              editorOffset.current = event.nativeEvent.layout.y;
              scrollToEditor();
            }}>
            <CandidateEditor
              control={control}
              index={index}
              onDone={() => onEditedIndexChange(null)}
            />
          </View>
        ) : (
          <Animated.View
            key={index}
            entering={FadeIn.duration(MOTION_DURATION_MS)}>
            <CandidateCard
              control={control}
              index={index}
              text={text}
              onEdit={() => onEditedIndexChange(index)}
            />
          </Animated.View>
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
});
