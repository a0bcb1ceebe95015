import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {useActionAfterClose} from '../../hooks/useActionAfterClose';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useAppSelector} from '../../store/hooks';
import {selectBook} from '../../store/library/selectors';
import {retryBookWrite} from '../../store/queue/retry';
import type {RejectedBookWrite} from '../../store/queue/retry';
import {
  bookFormSchema,
  toBookFields,
  toBookFormValues,
} from '../library/bookForm';
import {RetrySheet} from './RetrySheet';
import {useRetry} from './useRetry';

interface BookRetryActionProps {
  mutation: RejectedBookWrite;
}

export function BookRetryAction({mutation}: BookRetryActionProps): ReactNode {
  const {t} = useTranslation();
  const runRetry = useRetry();
  const book = useAppSelector(state => selectBook(state, mutation.targetId));
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const closeEditor = (): void => setIsEditorVisible(false);
  const {closeThenRun, handleClosed} = useActionAfterClose(closeEditor);
  const {author} = {...book, ...mutation.body};
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(bookFormSchema),
    defaultValues: {
      ...toBookFormValues(undefined),
      title: mutation.label,
      author: author ?? '',
    },
  });
  const {discardDialog} = useUnsavedChangesGuard(formState.isDirty);

  const submitEditor = handleSubmit(values =>
    closeThenRun(() =>
      runRetry(retryBookWrite(mutation, toBookFields(values))),
    ),
  );

  return (
    <>
      <Button
        variant="secondary"
        label={t('sync.rejected.edit')}
        onPress={() => setIsEditorVisible(true)}
      />
      <RetrySheet
        isVisible={isEditorVisible}
        submitLabel={t('common.save')}
        onSubmit={submitEditor}
        onClose={closeEditor}
        onClosed={handleClosed}>
        <FormTextField
          control={control}
          name="title"
          label={t('sync.rejected.bookTitle')}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('author')}
        />
        <FormTextField
          control={control}
          name="author"
          label={t('sync.rejected.bookAuthor')}
          hint={t('common.optional')}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={() => submitEditor()}
        />
      </RetrySheet>
      {discardDialog}
    </>
  );
}
