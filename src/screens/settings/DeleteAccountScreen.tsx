import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '../../api/translateError';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {Notice} from '../../components/Notice';
import {PageIntroduction} from '../../components/PageIntroduction';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {RootScreenProps} from '../../navigation/types';
import {useServices} from '../../services/ServicesContext';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectBooks, selectTipCount} from '../../store/library/selectors';
import {selectProfile} from '../../store/profile/selectors';
import {deleteAccount} from '../../store/session/thunks';
import {showSnackbar} from '../../store/snackbar/slice';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {device} = useServices();
  const email = useAppSelector(selectProfile)?.email;
  const bookCount = useAppSelector(selectBooks).length;
  const tipCount = useAppSelector(selectTipCount);
  const isOnline = useAppSelector(selectIsOnline);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const handleConfirm = async (): Promise<void> => {
    setErrorMessage(null);
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
      dispatch(showSnackbar(t('settings.deleteAccount.deleted')));
    } catch (error) {
      setErrorMessage(translateError(error));
      setIsDeleting(false);
    }
  };

  return (
    <ScrollScreen
      footer={
        <>
          {!isOnline && (
            <Notice
              icon="cloud-off-outline"
              title={t('settings.offlineTitle')}
              message={t('settings.deleteAccount.offline')}
            />
          )}
          {isOnline && errorMessage !== null && (
            <Notice
              tone="error"
              icon="alert-circle-outline"
              message={errorMessage}
            />
          )}
          <Button
            variant="destructive"
            label={t('settings.deleteAccount.delete')}
            isDisabled={!isOnline}
            isLoading={isDeleting}
            onPress={() => setIsDialogVisible(true)}
          />
        </>
      }>
      <PageIntroduction
        icon="trash-can-outline"
        tone="error"
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message')}
      />
      <Notice
        icon="credit-card-outline"
        title={t('settings.deleteAccount.subscriptionTitle')}
        message={t(
          `settings.deleteAccount.subscriptionMessage.${device.platform}`,
        )}
      />
      <ListSection title={t('settings.deleteAccount.contents')}>
        <ListRow
          icon="bookshelf"
          title={t('settings.deleteAccount.library', {
            books: t('settings.deleteAccount.books', {count: bookCount}),
            tips: t('settings.deleteAccount.tips', {count: tipCount}),
          })}
        />
        <ListRow
          icon="calendar-month-outline"
          title={t('settings.deleteAccount.history')}
        />
        <ListRow
          icon="account-outline"
          title={t('settings.deleteAccount.profile')}
          subtitle={email}
        />
      </ListSection>
      {isOnline && bookCount > 0 && (
        <Button
          variant="secondary"
          icon="tray-arrow-up"
          label={t('settings.deleteAccount.export')}
          onPress={() => navigation.navigate('Export')}
        />
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('settings.deleteAccount.confirmTitle')}
        message={t('settings.deleteAccount.confirmMessage')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsDialogVisible(false)}
      />
    </ScrollScreen>
  );
}
