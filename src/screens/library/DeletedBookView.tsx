import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';

/** Replaces a screen whose book no longer exists. */
export function DeletedBookView(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <StateView
      icon="book-remove-outline"
      title={t('library.bookDetail.missingTitle')}
      message={t('library.bookDetail.missingMessage')}>
      <Button
        label={t('library.bookDetail.goBack')}
        onPress={() =>
          navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Library'}))
        }
      />
    </StateView>
  );
}
