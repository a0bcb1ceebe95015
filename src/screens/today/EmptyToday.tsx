import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';
import {useAppSelector} from '../../store/hooks';
import {selectBooks, selectTipCount} from '../../store/library/selectors';

export function EmptyToday(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasBooks = useAppSelector(state => selectBooks(state).length > 0);
  const hasTips = useAppSelector(state => selectTipCount(state) > 0);

  if (hasTips) {
    return (
      <StateView
        icon="eye-off-outline"
        title={t('today.allExcluded.title')}
        message={t('today.allExcluded.message')}>
        <Button
          label={t('today.allExcluded.action')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Library'})}
        />
      </StateView>
    );
  }

  const textKey = hasBooks ? 'today.noTips' : 'today.noBooks';

  return (
    <StateView
      icon="logo"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}>
      <Button
        icon="plus"
        label={t(`${textKey}.action`)}
        onPress={() =>
          navigation.navigate(hasBooks ? 'TipEditor' : 'BookEditor')
        }
      />
      <Button
        variant="text"
        label={t('today.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </StateView>
  );
}
