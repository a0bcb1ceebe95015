import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {PageIntroduction} from '../../components/PageIntroduction';
import {ScrollScreen} from '../../components/ScrollScreen';
import {selectIsOnline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {RequestNotice} from './RequestNotice';

const SOURCES = [
  {key: 'kindleDevice', icon: 'tablet'},
  {key: 'kindleApp', icon: 'cellphone-text'},
  {key: 'readwise', icon: 'marker'},
  {key: 'goodreads', icon: 'bookshelf'},
  {key: 'storygraph', icon: 'chart-box-outline'},
  {key: 'koreader', icon: 'book-open-page-variant-outline'},
  {key: 'spreadsheet', icon: 'table'},
  {key: 'dawnleaf', icon: 'backup-restore'},
] as const;

interface ImportSourcesViewProps {
  onChooseFile: () => void;
}

export function ImportSourcesView({
  onChooseFile,
}: ImportSourcesViewProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <ScrollScreen
      footer={
        <>
          <RequestNotice offlineMessage={t('transfer.sources.offline')} />
          <Button
            label={t('transfer.sources.chooseFile')}
            icon="file-upload-outline"
            isDisabled={!isOnline}
            onPress={onChooseFile}
          />
        </>
      }>
      <PageIntroduction
        icon="tray-arrow-down"
        title={t('transfer.sources.title')}
        message={t('transfer.sources.message')}
      />
      {/* The list has no control, so it takes the focus that a keyboard needs to scroll. */}
      <View tabIndex={0}>
        <ListSection title={t('transfer.sources.heading')}>
          {SOURCES.map(({key, icon}) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`transfer.sources.${key}.name`)}
              subtitle={t(`transfer.sources.${key}.hint`)}
            />
          ))}
        </ListSection>
      </View>
    </ScrollScreen>
  );
}
