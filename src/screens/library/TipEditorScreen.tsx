import {zodResolver} from '@hookform/resolvers/zod';
import {useLayoutEffect, useRef, useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {translateError} from '../../api/translateError';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectTip} from '../../store/library/selectors';
import {addBook, addTip, discardTip, editTip} from '../../store/library/thunks';
import {showSnackbar} from '../../store/snackbar/slice';
import {ImportedSourceCard} from './ImportedSourceCard';
import {SaveErrorNotice} from './SaveErrorNotice';
import {TipBookField} from './TipBookField';
import {TipEditorFooter} from './TipEditorFooter';
import {
  tipFormSchema,
  tipWithNewBookFormSchema,
  type TipFormValues,
} from './tipForm';
import {TipTextField} from './TipTextField';
import {useBookSelection} from './useBookSelection';

export function TipEditorScreen({
  navigation,
  route,
}: RootScreenProps<'TipEditor'>): ReactNode {
  const {
    tipId,
    bookId: routeBookId,
    text: sharedText = '',
  } = route.params ?? {};
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // A tip that another device deletes during the edit is saved as a new tip.
  const tip = useAppSelector(state =>
    tipId ? selectTip(state, tipId) : undefined,
  );
  const isNewTip = tip === undefined;
  const {book, isBookDeleted, setBookId} = useBookSelection(
    tip?.bookId ?? routeBookId,
  );
  const [savedText, setSavedText] = useState(tip?.text ?? '');
  const {control, handleSubmit, reset, setError, setFocus, setValue} =
    useForm<TipFormValues>({
      defaultValues: {newBookTitle: '', text: tip?.text ?? sharedText},
      resolver: zodResolver(book ? tipFormSchema : tipWithNewBookFormSchema),
    });
  // Unlike `isDirty`, this counts untouched text from a link as unsaved.
  const hasUnsavedChanges = useWatch({
    control,
    compute: ({newBookTitle, text}: TipFormValues) =>
      text.trim() !== savedText || newBookTitle !== '',
  });
  const {discardDialog, allowRemoval} =
    useUnsavedChangesGuard(hasUnsavedChanges);
  // Reading `formState` here would render the whole editor twice during a save.
  const isSubmitting = useRef(false);
  const isTipDeleted = isNewTip && savedText !== '';

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(
        isNewTip ? 'library.tipEditor.addTitle' : 'library.tipEditor.editTitle',
      ),
    });
  }, [isNewTip, navigation, t]);

  const saveNewBook = async (title: string): Promise<string> => {
    const bookId = await dispatch(
      addBook({
        title,
        author: null,
        status: 'reading',
        startedOn: null,
        finishedOn: null,
      }),
    );
    setBookId(bookId);
    return bookId;
  };

  const saveTip = async ({
    newBookTitle,
    text,
  }: TipFormValues): Promise<void> => {
    if (isNewTip) {
      const bookId = book?.id ?? (await saveNewBook(newBookTitle));
      await dispatch(addTip({bookId, text}));
    } else if (text !== savedText) {
      await dispatch(editTip(tip.id, {text}));
    }
  };

  const submitForm = async (onSaved: () => void): Promise<void> => {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    await handleSubmit(async values => {
      try {
        await saveTip(values);
        onSaved();
        dispatch(showSnackbar(t('library.tipEditor.saved')));
      } catch (error) {
        setError('root', {message: translateError(error)});
      }
    })();
    isSubmitting.current = false;
  };

  const closeEditor = (): void => {
    allowRemoval();
    navigation.goBack();
  };

  const startNextTip = (): void => {
    setFocus('text');
    setSavedText('');
    reset({newBookTitle: '', text: ''}, {keepFieldsRef: true});
  };

  const handleDelete = (): void => {
    closeEditor();
    if (tip) {
      dispatch(discardTip(tip.id));
    }
  };

  const handleBookSelect = (bookId: string | null, newBookTitle = ''): void => {
    setBookId(bookId);
    setValue('newBookTitle', newBookTitle);
  };

  return (
    <ScrollScreen
      footer={
        <>
          <SaveErrorNotice control={control} />
          <TipEditorFooter
            isNewTip={isNewTip}
            onSave={() => submitForm(closeEditor)}
            onSaveAndAddAnother={() => submitForm(startNextTip)}
            onDelete={handleDelete}
          />
        </>
      }>
      {(isBookDeleted || isTipDeleted) && (
        <Notice
          icon="information-outline"
          message={t(
            isBookDeleted
              ? 'library.tipEditor.bookDeleted'
              : 'library.tipEditor.tipDeleted',
          )}
        />
      )}
      <TipBookField
        control={control}
        book={book}
        isChangeable={isNewTip}
        onSelectBook={handleBookSelect}
        onAddBook={title => handleBookSelect(null, title)}
        onSubmitEditing={() => setFocus('text')}
      />
      <TipTextField control={control} autoFocus={!tip?.highlightText} />
      {tip && <ImportedSourceCard tip={tip} />}
      {discardDialog}
    </ScrollScreen>
  );
}
