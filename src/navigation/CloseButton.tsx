import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton';

export function CloseButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="close"
      color="onHeader"
      label={t('common.close')}
      onPress={navigation.goBack}
    />
  );
}
