import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '../../api/translateError';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {signOut} from '../../store/session/thunks';
import {showSnackbar} from '../../store/snackbar/slice';
import {selectUnsavedCount} from '../../store/sync/selectors';

interface SignOutFlow {
  /** Signs out, after a warning if that would delete unsynced changes. */
  requestSignOut: () => void;
  signOutDialog: ReactNode;
}

export function useSignOut(): SignOutFlow {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const unsavedCount = useAppSelector(selectUnsavedCount);
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  // The queue can drain while the warning is open.
  if (isWarningVisible && unsavedCount === 0) {
    setIsWarningVisible(false);
  }

  const handleSignOut = (): void => {
    dispatch(signOut()).catch(error =>
      dispatch(showSnackbar(translateError(error))),
    );
  };

  const requestSignOut = (): void => {
    if (unsavedCount > 0) {
      setIsWarningVisible(true);
    } else {
      handleSignOut();
    }
  };

  const signOutDialog = (
    <ConfirmDialog
      isVisible={isWarningVisible}
      title={t('settings.signOut.warningTitle', {count: unsavedCount})}
      message={t('settings.signOut.warningMessage', {count: unsavedCount})}
      confirmLabel={t('settings.signOut.confirm')}
      cancelLabel={t('settings.signOut.cancel')}
      isDestructive
      onConfirm={handleSignOut}
      onClose={() => setIsWarningVisible(false)}
    />
  );

  return {requestSignOut, signOutDialog};
}
