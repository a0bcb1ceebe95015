import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Skeleton} from '../../components/Skeleton';
import {SkeletonGroup} from '../../components/SkeletonGroup';
import {StatusCard} from '../../components/StatusCard';
import {spacing} from '../../theme';

const TITLE_WIDTHS = ['60%', '45%', '75%'] as const;

interface ImportUploadViewProps {
  fileName: string;
  fraction: number;
  onCancel: () => void;
}

export function ImportUploadView({
  fileName,
  fraction,
  onCancel,
}: ImportUploadViewProps): ReactNode {
  const {t} = useTranslation();
  const description =
    fraction < 1
      ? t('transfer.upload.uploading', {percent: Math.floor(fraction * 100)})
      : t('transfer.upload.reading');

  return (
    <ScrollScreen
      footer={
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
      }>
      <StatusCard
        icon="file-document-outline"
        title={fileName}
        message={description}>
        <ProgressBar label={t('transfer.upload.label')} fraction={fraction} />
      </StatusCard>
      <SkeletonGroup>
        <Card style={styles.card}>
          {TITLE_WIDTHS.map(width => (
            <View key={width} style={styles.row}>
              <Skeleton width={28} height={40} borderRadius={4} />
              <View style={styles.lines}>
                <Skeleton width={width} />
                <Skeleton width="35%" height={10} />
              </View>
            </View>
          ))}
        </Card>
      </SkeletonGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xl},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
