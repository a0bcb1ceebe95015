import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {createThemedStyles, spacing} from '../theme';
import {Snackbar} from './Snackbar';

export interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, above the keyboard and the home indicator. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
}

/** The root of every screen. It keeps content above the keyboard and hosts the snackbar. */
export function Screen({
  header,
  footer,
  floatingButton,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const keyboardHeight = useKeyboardHeight();
  // The keyboard may cover the tab bar and the safe-area padding, which hold no content.
  const keyboardPadding = Math.max(
    0,
    keyboardHeight - tabBarHeight - bottomInset,
  );

  return (
    <View
      testID="screen"
      style={[styles.screen, {paddingBottom: keyboardPadding}]}>
      {header}
      <View style={styles.content}>
        {children}
        <View style={[styles.overlay, !footer && {bottom: bottomInset}]}>
          {floatingButton}
          <Snackbar />
        </View>
      </View>
      {footer ? (
        <View
          style={[styles.footer, {paddingBottom: bottomInset + spacing.md}]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
