import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {spacing} from '../../theme';

interface RetrySheetProps {
  isVisible: boolean;
  submitLabel: string;
  onSubmit: () => void;
  onClose: () => void;
  onClosed: () => void;
  /** The form's fields. Their state belongs to the caller, so closing the sheet loses no text. */
  children: ReactNode;
}

export function RetrySheet({
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}: RetrySheetProps): ReactNode {
  const {t} = useTranslation();

  return (
    <Sheet {...sheetProps} title={t('sync.rejected.edit')}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}>
        {children}
      </ScrollView>
      <Button label={submitLabel} onPress={onSubmit} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs},
  button: {marginHorizontal: spacing.lg},
});
