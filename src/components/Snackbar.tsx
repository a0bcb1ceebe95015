import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectSnackbar} from '../store/snackbar/selectors';
import {runSnackbarAction} from '../store/snackbar/thunks';
import {
  createThemedStyles,
  MOTION_DURATION_MS,
  radii,
  shadows,
  sizes,
  spacing,
} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** Each screen hosts one, because a native modal covers anything rendered at the app's root. */
export function Snackbar(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const snackbar = useAppSelector(state =>
    isFocused ? selectSnackbar(state) : null,
  );
  useAnnouncement(snackbar?.message);

  if (snackbar === null) {
    return null;
  }

  return (
    <Animated.View
      key={snackbar.id}
      role="status"
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={styles.snackbar}>
      <AppText variant="secondary" color="onSnackbar" style={styles.message}>
        {snackbar.message}
      </AppText>
      {snackbar.action && (
        <Touchable
          onPress={() => dispatch(runSnackbarAction())}
          style={styles.action}>
          <AppText variant="label" color="snackbarAction">
            {snackbar.action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.input,
    backgroundColor: colors.snackbar,
    boxShadow: shadows.floating,
  },
  message: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  action: {padding: spacing.lg},
}));
