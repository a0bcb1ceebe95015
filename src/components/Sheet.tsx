import {Overlay} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {SHARED_MODAL_PROPS} from './modalProps';
import {UnmountListener} from './UnmountListener';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Gives the sheet its maximum height, which a virtualized list needs. */
  isFullHeight?: boolean;
  /** Must set `isVisible` to false. */
  onClose: () => void;
  /** Called once the sheet is off screen. See `useActionAfterClose`. */
  onClosed?: () => void;
  /** Rendered without padding. Content that can overflow must scroll. */
  children: ReactNode;
}

/** A modal at the bottom of the screen, above the keyboard. */
export function Sheet({
  isVisible,
  title,
  isFullHeight = false,
  onClose,
  onClosed,
  children,
}: SheetProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();

  return (
    <Overlay
      {...SHARED_MODAL_PROPS}
      aria-label={title}
      isVisible={isVisible}
      onBackdropPress={onClose}
      backdropStyle={styles.backdrop}
      overlayStyle={[
        styles.sheet,
        isFullHeight && styles.fullHeight,
        {paddingBottom: Math.max(bottom, spacing.md)},
      ]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="cardTitle"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
      <UnmountListener onUnmount={onClosed} />
    </Overlay>
  );
}

const MAX_HEIGHT = '86%';

const useStyles = createThemedStyles(colors => ({
  backdrop: {backgroundColor: colors.backdrop},
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: MAX_HEIGHT,
    marginTop: 'auto',
    padding: 0,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: {height: MAX_HEIGHT},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: {flex: 1},
}));
