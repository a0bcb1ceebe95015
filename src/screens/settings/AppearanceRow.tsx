import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components/ActionSheet';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectAppearance} from '../../store/preferences/selectors';
import {setAppearance, type Appearance} from '../../store/preferences/slice';

const APPEARANCE_OPTIONS: {value: Appearance; icon: IconName}[] = [
  {value: 'system', icon: 'cellphone-cog'},
  {value: 'light', icon: 'white-balance-sunny'},
  {value: 'dark', icon: 'weather-night'},
];

export function AppearanceRow(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('settings.preferences.appearance');

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title={title}
        value={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={title}
        actions={APPEARANCE_OPTIONS.map(({value, icon}) => ({
          icon,
          label: t(`settings.appearance.${value}`),
          isSelected: value === appearance,
          onPress: () => dispatch(setAppearance(value)),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
