import {zodResolver} from '@hookform/resolvers/zod';
import {useLayoutEffect, useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {translateError} from '../../api/translateError';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectBook} from '../../store/library/selectors';
import {addBook, editBook} from '../../store/library/thunks';
import {spacing} from '../../theme';
import {SuggestTipsToggle} from '../pro/SuggestTipsToggle';
import {BookCoverPreview} from './BookCoverPreview';
import {
  bookFormSchema,
  getChangedBookFields,
  toBookFields,
  toBookFormValues,
  type BookFormValues,
} from './bookForm';
import {BookProgressFields} from './BookProgressFields';
import {SaveErrorNotice} from './SaveErrorNotice';

export function BookEditorScreen({
  navigation,
  route,
}: RootScreenProps<'BookEditor'>): ReactNode {
  const editedBookId = route.params?.bookId;
  const isNewBook = editedBookId === undefined;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const book = useAppSelector(state =>
    isNewBook ? undefined : selectBook(state, editedBookId),
  );
  const [initialValues] = useState(() => toBookFormValues(book));
  const [shouldSuggestTips, setShouldSuggestTips] = useState(false);
  const {control, formState, handleSubmit, setError, setFocus} =
    useForm<BookFormValues>({
      defaultValues: initialValues,
      resolver: zodResolver(bookFormSchema),
    });
  const {discardDialog, allowRemoval} = useUnsavedChangesGuard(
    formState.isDirty,
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(
        isNewBook
          ? 'library.bookEditor.addTitle'
          : 'library.bookEditor.editTitle',
      ),
    });
  }, [isNewBook, navigation, t]);

  const saveNewBook = async (values: BookFormValues): Promise<void> => {
    const bookId = await dispatch(addBook(toBookFields(values)));
    allowRemoval();
    navigation.replace('BookDetail', {bookId});
    if (shouldSuggestTips) {
      navigation.navigate('CandidateTips', {bookId});
    }
  };

  const saveChanges = async (
    bookId: string,
    values: BookFormValues,
  ): Promise<void> => {
    await dispatch(
      editBook(bookId, getChangedBookFields(initialValues, values)),
    );
    allowRemoval();
    navigation.goBack();
  };

  const handleSave = handleSubmit(async values => {
    try {
      await (isNewBook
        ? saveNewBook(values)
        : saveChanges(editedBookId, values));
    } catch (error) {
      setError('root', {message: translateError(error)});
    }
  });

  return (
    <ScrollScreen
      gap={spacing.lg}
      footer={
        <>
          <SaveErrorNotice control={control} />
          <Button
            label={t('library.bookEditor.save')}
            isLoading={formState.isSubmitting}
            onPress={handleSave}
          />
        </>
      }>
      <BookCoverPreview control={control} />
      <FormTextField
        control={control}
        name="title"
        label={t('library.bookEditor.title')}
        autoFocus={isNewBook}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('author')}
      />
      <FormTextField
        control={control}
        name="author"
        label={t('library.bookEditor.author')}
        hint={t('common.optional')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <BookProgressFields control={control} />
      {isNewBook && (
        <SuggestTipsToggle
          value={shouldSuggestTips}
          onValueChange={setShouldSuggestTips}
        />
      )}
      {discardDialog}
    </ScrollScreen>
  );
}
