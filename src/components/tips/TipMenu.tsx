import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TipWithBook} from '../../api/models';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {hideTip, unhideTip} from '../../store/library/thunks';
import {showSnackbar} from '../../store/snackbar/slice';
import {ActionSheet, type SheetAction} from '../ActionSheet';

interface TipMenuProps extends TipWithBook {
  isVisible: boolean;
  onClose: () => void;
  /** Set on the book's own screen, where "Delete tip" replaces "Open book". */
  onDelete?: () => void;
}

export function TipMenu({
  tip,
  book,
  isVisible,
  onClose,
  onDelete,
}: TipMenuProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {textSharing} = useServices();

  const handleCopy = (): void => {
    textSharing.copyText(tip.text);
    dispatch(showSnackbar(t('library.tip.copied')));
  };

  const handleShare = async (): Promise<void> => {
    const values = {text: tip.text, title: book.title};
    try {
      await textSharing.shareText(
        book.author
          ? t('library.tip.sharedTextWithAuthor', {
              ...values,
              author: book.author,
            })
          : t('library.tip.sharedText', values),
      );
    } catch {
      dispatch(showSnackbar(t('library.tip.shareFailed')));
    }
  };

  const visibilityAction: SheetAction = tip.isHidden
    ? {
        label: t('library.tip.show'),
        icon: 'eye-outline',
        onPress: () => dispatch(unhideTip(tip.id)),
      }
    : {
        label: t('library.tip.hide'),
        icon: 'eye-off-outline',
        onPress: () => dispatch(hideTip(tip)),
      };

  const actions: SheetAction[] = [
    {
      label: t('library.tip.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TipEditor', {tipId: tip.id}),
    },
    {label: t('library.tip.copy'), icon: 'content-copy', onPress: handleCopy},
    {
      label: t('library.tip.share'),
      icon: 'share-variant-outline',
      onPress: handleShare,
    },
  ];
  if (onDelete) {
    actions.push(visibilityAction, {
      label: t('library.tip.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: onDelete,
    });
  } else {
    actions.push(
      {
        label: t('library.tip.openBook'),
        icon: 'book-open-page-variant-outline',
        onPress: () => navigation.navigate('BookDetail', {bookId: book.id}),
      },
      visibilityAction,
    );
  }

  return (
    <ActionSheet
      isVisible={isVisible}
      title={tip.text}
      actions={actions}
      onClose={onClose}
    />
  );
}
