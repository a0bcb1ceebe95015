import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {spacing} from '../theme';
import {Screen, type ScreenProps} from './Screen';

interface ScrollScreenProps extends ScreenProps {
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Distance between children. */
  gap?: number;
}

/** A `Screen` whose padded content scrolls. */
export function ScrollScreen({
  refreshControl,
  gap = spacing.md,
  children,
  ...screenProps
}: ScrollScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const paddingBottom = spacing.lg + (screenProps.footer ? 0 : bottomInset);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen {...screenProps}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, {gap, paddingBottom}]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg},
});
