import type {ReactNode} from 'react';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectBook} from '../../store/library/selectors';
import {DeletedBookView} from '../library/DeletedBookView';
import {CandidateGenerationView} from './CandidateGenerationView';

export function CandidateTipsScreen({
  route,
}: RootScreenProps<'CandidateTips'>): ReactNode {
  const book = useAppSelector(state => selectBook(state, route.params.bookId));

  if (!book) {
    return (
      <ScrollScreen>
        <DeletedBookView />
      </ScrollScreen>
    );
  }

  return <CandidateGenerationView book={book} />;
}
