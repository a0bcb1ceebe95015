import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useState, type ReactNode} from 'react';
import {useForm, useWatch, type FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Book} from '../../api/models';
import {translateError} from '../../api/translateError';
import {Button} from '../../components/Button';
import {HeaderTextButton} from '../../components/HeaderTextButton';
import {Screen} from '../../components/Screen';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useAppDispatch} from '../../store/hooks';
import {addTips} from '../../store/library/thunks';
import {showSnackbar} from '../../store/snackbar/slice';
import {CandidateBookHeader} from './CandidateBookHeader';
import {candidateFormSchema, type CandidateFormValues} from './candidateForm';
import {CandidateList} from './CandidateList';

interface CandidateReviewFormProps {
  book: Book;
  texts: string[];
}

export function CandidateReviewForm({
  book,
  texts,
}: CandidateReviewFormProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {control, formState, handleSubmit, setValue, trigger} =
    useForm<CandidateFormValues>({
      resolver: zodResolver(candidateFormSchema),
      defaultValues: {candidates: texts.map(text => ({text, selected: false}))},
    });
  const {discardDialog, allowRemoval} = useUnsavedChangesGuard(
    formState.isDirty,
  );
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const selectedCount = useWatch({control, name: 'candidates'}).filter(
    ({selected}) => selected,
  ).length;
  const areAllSelected = selectedCount === texts.length;

  const renderSelectAllButton = useCallback(
    () => (
      <HeaderTextButton
        label={t(
          areAllSelected
            ? 'pro.candidates.selectNone'
            : 'pro.candidates.selectAll',
        )}
        onPress={() =>
          texts.forEach((_text, index) =>
            setValue(`candidates.${index}.selected`, !areAllSelected, {
              shouldDirty: true,
            }),
          )
        }
      />
    ),
    [areAllSelected, setValue, t, texts],
  );

  useLayoutEffect(() => {
    navigation.setOptions({headerRight: renderSelectAllButton});
    return () => navigation.setOptions({headerRight: undefined});
  }, [navigation, renderSelectAllButton]);

  // An invalid text keeps its editor open, so that the error stays visible.
  const changeEditedIndex = async (index: number | null): Promise<void> => {
    if (
      editedIndex !== null &&
      !(await trigger(`candidates.${editedIndex}.text`, {shouldFocus: true}))
    ) {
      return;
    }
    if (index !== null) {
      setValue(`candidates.${index}.selected`, true, {shouldDirty: true});
    }
    setEditedIndex(index);
  };

  const editFirstInvalidCandidate = (
    errors: FieldErrors<CandidateFormValues>,
  ): void => {
    setEditedIndex(
      texts.findIndex((_text, index) => errors.candidates?.[index]),
    );
  };

  const saveSelectedCandidates = async ({
    candidates,
  }: CandidateFormValues): Promise<void> => {
    const selectedTexts = candidates
      .filter(({selected}) => selected)
      .map(({text}) => text);
    try {
      await dispatch(
        addTips({bookId: book.id, texts: selectedTexts, source: 'generated'}),
      );
    } catch (error) {
      dispatch(showSnackbar(translateError(error)));
      return;
    }
    dispatch(
      showSnackbar(t('pro.candidates.saved', {count: selectedTexts.length})),
    );
    allowRemoval();
    navigation.dispatch(StackActions.popTo('BookDetail', {bookId: book.id}));
  };

  return (
    <Screen
      footer={
        <Button
          label={t('pro.candidates.save', {selectedCount})}
          isDisabled={selectedCount === 0}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(
            saveSelectedCandidates,
            editFirstInvalidCandidate,
          )}
        />
      }>
      <CandidateList
        control={control}
        header={
          <CandidateBookHeader
            title={book.title}
            caption={t('pro.candidates.disclaimer')}
          />
        }
        editedIndex={editedIndex}
        onEditedIndexChange={changeEditedIndex}
      />
      {discardDialog}
    </Screen>
  );
}
