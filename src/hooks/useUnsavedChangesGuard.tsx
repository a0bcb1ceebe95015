import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ConfirmDialog} from '../components/ConfirmDialog';
import {usePostponedExpiry} from '../store/session/usePostponedExpiry';

interface UnsavedChangesGuard {
  /** Render anywhere in the screen. */
  discardDialog: ReactNode;
  /** Disables the guard. Call after a save, before navigating away. */
  allowRemoval: () => void;
}

/** Asks for confirmation before a button, Android back or an iOS swipe removes the screen. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
): UnsavedChangesGuard {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePostponedExpiry(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  const allowRemoval = (): void => {
    isRemovalAllowed.current = true;
  };

  const discardDialog = (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.unsavedChanges.discard')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return {discardDialog, allowRemoval};
}
