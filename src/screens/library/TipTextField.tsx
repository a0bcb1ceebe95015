import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {countCharacters, LIMITS} from '../../api/limits';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/TextField';
import {spacing, typography} from '../../theme';
import {getTipLengthError, type TipFormValues} from './tipForm';

/** The header, book row, counter, footer and keyboard take about this much of the window. */
const RESERVED_HEIGHT = 620;
const MIN_INPUT_HEIGHT = 132;

interface TipTextFieldProps {
  control: Control<TipFormValues>;
  autoFocus: boolean;
}

/** It sets no `maxLength`, which would cut pasted text and count UTF-16 code units. */
export function TipTextField({
  control,
  autoFocus,
}: TipTextFieldProps): ReactNode {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {field, fieldState} = useController({control, name: 'text'});
  const lengthError = getTipLengthError(field.value);

  return (
    <TextField
      ref={field.ref}
      label={t('library.tipEditor.text')}
      isLabelHidden
      placeholder={t('library.tipEditor.placeholder')}
      value={field.value}
      error={lengthError ?? fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      multiline
      // The input grows, and iOS then scrolls the screen to keep the caret visible.
      scrollEnabled={false}
      autoFocus={autoFocus}
      autoCapitalize="sentences"
      autoComplete="off"
      style={[
        styles.input,
        {minHeight: Math.max(MIN_INPUT_HEIGHT, height - RESERVED_HEIGHT)},
      ]}
      footer={
        <AppText
          variant={lengthError ? 'captionStrong' : 'caption'}
          color={lengthError ? 'error' : 'textSecondary'}
          style={styles.counter}>
          {t('library.tipEditor.counter', {
            count: countCharacters(field.value),
            limit: LIMITS.tipText,
          })}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {...typography.tip, padding: spacing.lg, paddingBottom: 0},
  counter: {
    alignSelf: 'flex-end',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
