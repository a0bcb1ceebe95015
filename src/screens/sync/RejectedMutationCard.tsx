import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {translateErrorCode} from '../../api/translateError';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {hasUserText} from '../../store/queue/mutations';
import type {RejectedMutation} from '../../store/queue/mutations';
import {removeMutations, replaceMutation} from '../../store/queue/thunks';
import {showFailure} from '../../store/snackbar/showFailure';
import {showSnackbar} from '../../store/snackbar/slice';
import {spacing} from '../../theme';
import {BookRetryAction} from './BookRetryAction';
import {describeMutation} from './describeMutation';
import {TipRetryActions} from './TipRetryActions';

interface RejectedMutationCardProps {
  mutation: RejectedMutation;
}

function RetryActions({mutation}: RejectedMutationCardProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  const handleRetry = (): void => {
    dispatch(showFailure(dispatch(replaceMutation(mutation.id, mutation))));
  };

  if (hasUserText(mutation)) {
    switch (mutation.kind) {
      case 'upsertTip':
      case 'patchTip':
        return <TipRetryActions mutation={mutation} />;
      case 'upsertBook':
      case 'patchBook':
        return <BookRetryAction mutation={mutation} />;
    }
  }
  return (
    <Button
      variant="secondary"
      label={t('common.retry')}
      onPress={handleRetry}
    />
  );
}

export function RejectedMutationCard({
  mutation,
}: RejectedMutationCardProps): ReactNode {
  const {t} = useTranslation();
  const {textSharing} = useServices();
  const dispatch = useAppDispatch();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const {action, subject} = describeMutation(mutation);

  const handleCopy = (): void => {
    textSharing.copyText(subject);
    dispatch(showSnackbar(t('sync.rejected.copied')));
  };

  const handleDiscard = (): void => {
    dispatch(showFailure(dispatch(removeMutations([mutation.id]))));
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="captionStrong"
          color="textSecondary"
          style={styles.action}>
          {action}
        </AppText>
        <IconButton
          icon="content-copy"
          label={t('sync.rejected.copy')}
          onPress={handleCopy}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('sync.rejected.discard')}
          onPress={() => setIsDialogVisible(true)}
        />
      </View>
      <AppText variant="tip">{subject}</AppText>
      <AppText variant="secondary" color="error" style={styles.reason}>
        {translateErrorCode(mutation.rejectionCode)}
      </AppText>
      <RetryActions mutation={mutation} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('sync.rejected.discardTitle')}
        message={t('sync.rejected.discardMessage')}
        confirmLabel={t('sync.rejected.discardConfirm')}
        isDestructive
        onConfirm={handleDiscard}
        onClose={() => setIsDialogVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  action: {flex: 1},
  reason: {marginTop: spacing.sm, marginBottom: spacing.md},
});
