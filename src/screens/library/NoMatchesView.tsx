import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';
import type {StatusFilter} from './libraryItems';

interface NoMatchesViewProps {
  isSearching: boolean;
  statusFilter: StatusFilter;
  onClearSearch: () => void;
  onClearFilter: () => void;
}

/** Shown when the library has books, but the search or the status filter excludes them all. */
export function NoMatchesView({
  isSearching,
  statusFilter,
  onClearSearch,
  onClearFilter,
}: NoMatchesViewProps): ReactNode {
  const {t} = useTranslation();
  const status = t(`library.status.${statusFilter}`);

  if (statusFilter === 'all') {
    return (
      <StateView
        icon="text-search"
        title={t('library.search.emptyTitle')}
        message={t('library.search.emptyMessage')}>
        <Button
          variant="secondary"
          label={t('library.emptyFilter.showAll')}
          onPress={onClearSearch}
        />
      </StateView>
    );
  }

  if (isSearching) {
    return (
      <StateView
        icon="text-search"
        title={t('library.search.emptyTitle')}
        message={t('library.search.emptyFilteredMessage', {status})}>
        <Button
          variant="secondary"
          label={t('library.search.searchAll')}
          onPress={onClearFilter}
        />
      </StateView>
    );
  }

  return (
    <StateView
      icon="bookshelf"
      title={t(`library.emptyFilter.${statusFilter}`)}
      message={t('library.emptyFilter.message', {status})}>
      <Button
        variant="secondary"
        label={t('library.emptyFilter.showAll')}
        onPress={onClearFilter}
      />
    </StateView>
  );
}
