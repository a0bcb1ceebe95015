import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {createThemedStyles, radii, sizes, spacing} from '../theme';
import {AppText} from './AppText';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  /** Follows the label, for example "optional". */
  hint?: string;
  error?: string;
  containerStyle?: ViewProps['style'];
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border and error message that all form controls share. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  containerStyle,
  isFocused = false,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const hasError = Boolean(error);
  useAnnouncement(error);

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label">
          {label}
          {hint !== undefined && (
            <AppText
              variant="secondary"
              color="textSecondary">{` ${hint}`}</AppText>
          )}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}>
        {children}
      </View>
      {hasError && (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

// Border and padding add up to 2 in each state, so that the content does not shift.
const useStyles = createThemedStyles(colors => ({
  field: {gap: spacing.xs + 2},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: {padding: 0, borderWidth: 2, borderColor: colors.primary},
  invalid: {padding: 0, borderWidth: 2, borderColor: colors.error},
}));
