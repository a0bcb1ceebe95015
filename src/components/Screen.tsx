import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useBottomInset} from '../hooks/useBottomInset';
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
  const windowHeight = useSafeAreaFrame().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);

  // KeyboardAvoidingView needs its distance from the top of the window. The header
  // height is not enough, because an iOS modal starts below the status bar.
  const screenTop = windowHeight - tabBarHeight - screenHeight;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenTop - bottomInset}
      onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}
      style={styles.screen}>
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
    </KeyboardAvoidingView>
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
