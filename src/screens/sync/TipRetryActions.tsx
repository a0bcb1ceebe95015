import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {BookPicker} from '../../components/tips/BookPicker';
import {useActionAfterClose} from '../../hooks/useActionAfterClose';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useAppSelector} from '../../store/hooks';
import {selectBook} from '../../store/library/selectors';
import {retryTipWrite, retryTipWriteInNewBook} from '../../store/queue/retry';
import type {RejectedTipWrite} from '../../store/queue/retry';
import {spacing} from '../../theme';
import {tipFormSchema} from '../library/tipForm';
import {TipTextField} from '../library/TipTextField';
import {RetrySheet} from './RetrySheet';
import {useRetry} from './useRetry';

interface TipRetryActionsProps {
  mutation: RejectedTipWrite;
}

export function TipRetryActions({mutation}: TipRetryActionsProps): ReactNode {
  const {t} = useTranslation();
  const runRetry = useRetry();
  const book = useAppSelector(state => selectBook(state, mutation.bookId));
  const [visibleSheet, setVisibleSheet] = useState<'editor' | 'picker' | null>(
    null,
  );
  const closeSheet = (): void => setVisibleSheet(null);
  const {closeThenRun, handleClosed} = useActionAfterClose(closeSheet);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(tipFormSchema),
    defaultValues: {text: mutation.label, newBookTitle: ''},
  });
  const {discardDialog} = useUnsavedChangesGuard(formState.isDirty);

  const showEditor = (): void => setVisibleSheet('editor');
  const showPicker = (): void => setVisibleSheet('picker');

  const saveToBook = (bookId: string): void => {
    handleSubmit(
      ({text}) => runRetry(retryTipWrite(mutation, {bookId, text})),
      showEditor,
    )();
  };

  const saveToNewBook = (title: string): void => {
    handleSubmit(
      ({text}) => runRetry(retryTipWriteInNewBook(mutation, {title, text})),
      showEditor,
    )();
  };

  const submitEditor = handleSubmit(() =>
    closeThenRun(book ? () => saveToBook(book.id) : showPicker),
  );

  return (
    <>
      {book ? (
        <Button
          variant="secondary"
          label={t('sync.rejected.edit')}
          onPress={showEditor}
        />
      ) : (
        <>
          <Button
            variant="secondary"
            label={t('sync.rejected.saveToAnotherBook')}
            onPress={showPicker}
          />
          <Button
            variant="text"
            label={t('sync.rejected.edit')}
            onPress={showEditor}
            style={styles.textButton}
          />
        </>
      )}
      <RetrySheet
        isVisible={visibleSheet === 'editor'}
        submitLabel={t(book ? 'common.save' : 'sync.rejected.chooseBook')}
        onSubmit={submitEditor}
        onClose={closeSheet}
        onClosed={handleClosed}>
        <TipTextField control={control} autoFocus />
      </RetrySheet>
      <BookPicker
        isVisible={visibleSheet === 'picker'}
        onSelect={saveToBook}
        onAddBook={saveToNewBook}
        onClose={closeSheet}
      />
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  textButton: {marginBottom: -spacing.md},
});
