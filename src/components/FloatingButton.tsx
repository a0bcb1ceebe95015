import type {ReactNode} from 'react';
import {createThemedStyles, radii, shadows, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

interface FloatingButtonProps {
  /** Accessible name. */
  label: string;
  /** Visible text beside the plus sign. */
  text?: string;
  onPress: () => void;
}

export function FloatingButton({
  label,
  text,
  onPress,
}: FloatingButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name="plus" color="onPrimary" />
      {text !== undefined && (
        <AppText variant="bodyStrong" color="onPrimary" style={styles.text}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.floatingButton,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  text: {marginHorizontal: spacing.xs},
}));
