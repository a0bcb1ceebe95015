import {useTranslation} from 'react-i18next';
import {translateError} from '../api/translateError';
import type {IconName} from '../components/Icon';
import {useServices} from '../services/ServicesContext';
import {useAppDispatch} from '../store/hooks';
import {showSnackbar} from '../store/snackbar/slice';

interface LegalLink {
  title: string;
  icon: IconName;
  onPress: () => void;
}

export function useLegalLinks(): LegalLink[] {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {config, links} = useServices();

  const openUrl = (url: string): void => {
    links
      .openUrl(url)
      .catch(error => dispatch(showSnackbar(translateError(error))));
  };

  return [
    {
      title: t('auth.terms'),
      icon: 'file-document-outline',
      onPress: () => openUrl(config.termsUrl),
    },
    {
      title: t('auth.privacy'),
      icon: 'shield-lock-outline',
      onPress: () => openUrl(config.privacyUrl),
    },
  ];
}
