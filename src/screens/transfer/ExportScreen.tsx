import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportFormat} from '../../api/generated';
import {Button} from '../../components/Button';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {PageIntroduction} from '../../components/PageIntroduction';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StateView} from '../../components/StateView';
import type {RootScreenProps} from '../../navigation/types';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectBooks,
  selectLibraryStatus,
  selectTipCount,
} from '../../store/library/selectors';
import {saveLibraryFile} from '../../store/transfer/exportThunks';
import {describeContents} from './describeContents';
import {RequestNotice} from './RequestNotice';
import {useRequestStatus} from './useRequestStatus';

const FORMAT_OPTIONS: Array<{format: ExportFormat; icon: IconName}> = [
  {format: 'json', icon: 'backup-restore'},
  {format: 'csv', icon: 'table'},
  {format: 'markdown', icon: 'text-box-outline'},
];

export function ExportScreen({
  navigation,
}: RootScreenProps<'Export'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const libraryStatus = useAppSelector(selectLibraryStatus);
  const books = useAppSelector(selectBooks);
  const tipCount = useAppSelector(selectTipCount);
  const {isPending, errorMessage, runRequest} = useRequestStatus();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('json');
  const contents = describeContents(books.length, tipCount);

  if (libraryStatus === 'ready' && contents === null) {
    return (
      <ScrollScreen>
        <StateView
          icon="tray-arrow-up"
          title={t('transfer.export.emptyTitle')}
          message={t('transfer.export.emptyMessage')}>
          <Button
            label={t('transfer.export.addBook')}
            onPress={() => navigation.navigate('BookEditor')}
          />
        </StateView>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      footer={
        <>
          <RequestNotice
            offlineMessage={t('transfer.export.offline')}
            errorMessage={errorMessage}
          />
          <Button
            label={t('transfer.export.submit')}
            isLoading={isPending}
            isDisabled={!isOnline}
            onPress={() =>
              runRequest(() => dispatch(saveLibraryFile(selectedFormat)))
            }
          />
        </>
      }>
      <PageIntroduction
        icon="tray-arrow-up"
        title={t('transfer.export.title')}
        message={t('transfer.export.message', {
          contents: contents ?? t('transfer.export.everything'),
        })}
      />
      <ListSection title={t('transfer.export.heading')}>
        {FORMAT_OPTIONS.map(({format, icon}) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`transfer.export.${format}.name`)}
            subtitle={t(`transfer.export.${format}.hint`)}
            isSelected={format === selectedFormat}
            trailing={
              format === selectedFormat ? (
                <Icon name="radiobox-marked" color="primary" />
              ) : (
                <Icon name="radiobox-blank" />
              )
            }
            onPress={() => setSelectedFormat(format)}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}
