import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';

interface RequestNoticeProps {
  offlineMessage: string;
  errorMessage?: string | null;
}

/** Explains, above a button that needs the server, why it is disabled or why it failed. */
export function RequestNotice({
  offlineMessage,
  errorMessage,
}: RequestNoticeProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);

  if (!isOnline) {
    return (
      <Notice
        icon="cloud-off-outline"
        title={t('transfer.offline')}
        message={offlineMessage}
      />
    );
  }
  return errorMessage ? (
    <Notice icon="alert-circle-outline" tone="error" message={errorMessage} />
  ) : null;
}
