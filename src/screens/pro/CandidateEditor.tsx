import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {countCharacters, LIMITS} from '../../api/limits';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/TextField';
import {spacing, typography} from '../../theme';
import {getTipLengthError} from '../library/tipForm';
import type {CandidateFormValues} from './candidateForm';
import {PillButton} from './PillButton';

interface CandidateEditorProps {
  control: Control<CandidateFormValues>;
  index: number;
  onDone: () => void;
}

export function CandidateEditor({
  control,
  index,
  onDone,
}: CandidateEditorProps): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control,
    name: `candidates.${index}.text`,
  });
  const lengthError = getTipLengthError(field.value);

  return (
    <TextField
      ref={field.ref}
      label={t('pro.candidates.field', {position: index + 1})}
      isLabelHidden
      value={field.value}
      error={lengthError ?? fieldState.error?.message}
      onChangeText={field.onChange}
      onSubmitEditing={onDone}
      multiline
      autoFocus
      autoCapitalize="sentences"
      autoComplete="off"
      returnKeyType="done"
      submitBehavior="submit"
      style={styles.input}
      footer={
        <View style={styles.footer}>
          <AppText
            variant="caption"
            color={lengthError ? 'error' : 'textSecondary'}>
            {t('library.tipEditor.counter', {
              count: countCharacters(field.value),
              limit: LIMITS.tipText,
            })}
          </AppText>
          <PillButton
            variant="primary"
            label={t('common.done')}
            onPress={onDone}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.tipCompact,
    minHeight: 108,
    maxHeight: 160,
    paddingBottom: 0,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
