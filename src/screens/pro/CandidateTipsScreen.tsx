import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StateView} from '../../components/StateView';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectBook} from '../../store/library/selectors';
import {CandidateGenerationView} from './CandidateGenerationView';

export function CandidateTipsScreen({
  navigation,
  route,
}: RootScreenProps<'CandidateTips'>): ReactNode {
  const {t} = useTranslation();
  const book = useAppSelector(state => selectBook(state, route.params.bookId));

  if (!book) {
    return (
      <ScrollScreen>
        <StateView
          icon="book-remove-outline"
          title={t('pro.candidates.bookDeleted.title')}
          message={t('pro.candidates.bookDeleted.message')}>
          <Button
            label={t('pro.candidates.bookDeleted.action')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Library'})}
          />
        </StateView>
      </ScrollScreen>
    );
  }

  return <CandidateGenerationView book={book} />;
}
