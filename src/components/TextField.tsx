import {useState, type ComponentRef, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {
  createThemedStyles,
  sizes,
  spacing,
  typography,
  useColorMode,
  useColors,
} from '../theme';
import {Field, type FieldProps} from './Field';

export type TextFieldRef = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextFieldRef>;
  /** Rendered inside the border, after the input. */
  trailing?: ReactNode;
  /** Rendered inside the border, under the input. */
  footer?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  containerStyle,
  trailing,
  footer,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const colorMode = useColorMode();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      containerStyle={containerStyle}
      isFocused={isFocused}>
      <View style={styles.column}>
        <TextInput
          aria-label={label}
          keyboardAppearance={colorMode}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {footer}
      </View>
      {trailing}
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {flex: 1},
  input: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The field's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {textAlignVertical: 'top'},
}));
