import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {TipWithBook} from '../../api/models';
import {spacing} from '../../theme';
import {IconButton} from '../IconButton';
import {FavoriteButton} from './FavoriteButton';
import {TipMenu} from './TipMenu';

interface TipActionsProps extends TipWithBook {
  onDelete?: () => void;
}

interface MenuState {
  tipId: string;
  isVisible: boolean;
}

/** The favorite and menu buttons at the end of a card's footer. */
export function TipActions({tip, book, onDelete}: TipActionsProps): ReactNode {
  const {t} = useTranslation();
  // The menu mounts on first use, and unmounts if a list recycles the card for another tip.
  const [menu, setMenu] = useState<MenuState | null>(null);

  const handleMenuPress = (): void => {
    Keyboard.dismiss();
    setMenu({tipId: tip.id, isVisible: true});
  };

  return (
    <View style={styles.row}>
      <FavoriteButton tip={tip} />
      <IconButton
        icon="dots-horizontal"
        label={t('library.tip.menu')}
        onPress={handleMenuPress}
      />
      {menu?.tipId === tip.id && (
        <TipMenu
          tip={tip}
          book={book}
          isVisible={menu.isVisible}
          onClose={() => setMenu({...menu, isVisible: false})}
          onDelete={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginRight: -spacing.md},
});
