import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingButton} from '../../components/FloatingButton';
import {Screen} from '../../components/Screen';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SyncRefreshControl} from '../../components/SyncRefreshControl';
import {useAppSelector} from '../../store/hooks';
import {selectBooks} from '../../store/library/selectors';
import {LibraryHeader} from './LibraryHeader';
import {LibraryList} from './LibraryList';
import {LibraryStateView} from './LibraryStateView';

export function LibraryScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasBooks = useAppSelector(state => selectBooks(state).length > 0);
  const [query, setQuery] = useState('');

  const header = <LibraryHeader query={query} onQueryChange={setQuery} />;

  if (!hasBooks) {
    return (
      <ScrollScreen header={header} refreshControl={<SyncRefreshControl />}>
        <LibraryStateView />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      header={header}
      floatingButton={
        query === '' && (
          <FloatingButton
            label={t('library.addBook')}
            onPress={() => navigation.navigate('BookEditor')}
          />
        )
      }>
      <LibraryList query={query} onQueryChange={setQuery} />
    </Screen>
  );
}
