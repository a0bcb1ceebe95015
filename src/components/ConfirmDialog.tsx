import {Dialog} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useActionAfterClose} from '../hooks/useActionAfterClose';
import {createThemedStyles, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {SHARED_MODAL_PROPS} from './modalProps';
import {UnmountListener} from './UnmountListener';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called once the dialog is off screen, so it may navigate or open another modal. */
  onConfirm: () => void;
  /** Called for both buttons and the backdrop. It must set `isVisible` to false. */
  onClose: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {closeThenRun, handleClosed} = useActionAfterClose(onClose);

  return (
    <Dialog
      {...SHARED_MODAL_PROPS}
      aria-label={title}
      isVisible={isVisible}
      onBackdropPress={onClose}
      backdropStyle={styles.backdrop}
      overlayStyle={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        <AppText
          variant="paragraph"
          color="textSecondary"
          style={styles.message}>
          {message}
        </AppText>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => closeThenRun(onConfirm)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={onClose}
        />
      </ScrollView>
      <UnmountListener onUnmount={handleClosed} />
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {backgroundColor: colors.backdrop},
  dialog: {
    width: '86%',
    maxWidth: 360,
    maxHeight: '80%',
    padding: 0,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  scrollView: {flexGrow: 0},
  content: {gap: spacing.sm, padding: spacing.xl},
  message: {marginBottom: spacing.md},
}));
