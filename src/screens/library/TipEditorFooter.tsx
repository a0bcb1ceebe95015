import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {spacing} from '../../theme';

interface TipEditorFooterProps {
  isNewTip: boolean;
  onSave: () => void;
  onSaveAndAddAnother: () => void;
  onDelete: () => void;
}

export function TipEditorFooter({
  isNewTip,
  onSave,
  onSaveAndAddAnother,
  onDelete,
}: TipEditorFooterProps): ReactNode {
  const {t} = useTranslation();

  return (
    <View style={styles.row}>
      {isNewTip ? (
        <Button
          variant="secondary"
          label={t('library.tipEditor.saveAndAddAnother')}
          onPress={onSaveAndAddAnother}
          style={styles.secondaryButton}
        />
      ) : (
        <Button
          variant="destructiveText"
          icon="trash-can-outline"
          label={t('library.tip.delete')}
          onPress={onDelete}
          style={styles.secondaryButton}
        />
      )}
      <Button
        label={t('common.save')}
        onPress={onSave}
        style={styles.primaryButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  secondaryButton: {flexShrink: 1},
  primaryButton: {flexGrow: 1},
});
