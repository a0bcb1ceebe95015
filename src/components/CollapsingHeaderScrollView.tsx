import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {
  ScrollView,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, sizes, spacing} from '../theme';

interface CollapsingHeaderScrollViewProps {
  /** A `GradientHeader`, which scrolls with the content. */
  header: ReactNode;
  /** Fixed under the status bar once `header` has scrolled away. */
  collapsedHeader?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: ViewProps['style'];
  children: ReactNode;
}

/** Scrolls a tall header away while keeping a dark background behind the status bar. */
export function CollapsingHeaderScrollView({
  header,
  collapsedHeader,
  refreshControl,
  contentStyle,
  children,
}: CollapsingHeaderScrollViewProps): ReactNode {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);

  const handleScroll = (offset: number): void => {
    setIsScrolled(offset > spacing.lg);
    setIsCollapsed(offset > headerHeight - top - sizes.control);
  };

  return (
    <>
      <View style={styles.overscrollBackground} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.container}>
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
          {header}
        </View>
        <View style={[styles.content, contentStyle]}>{children}</View>
      </ScrollView>
      {isScrolled && (
        <View style={[styles.fixedBar, {paddingTop: top}]}>
          {isCollapsed && collapsedHeader}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Visible above the header while iOS bounces the content.
  overscrollBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    backgroundColor: colors.headerGradientStart,
  },
  container: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
  fixedBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.header,
  },
}));
