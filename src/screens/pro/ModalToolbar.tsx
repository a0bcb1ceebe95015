import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CloseButton} from '../../navigation/CloseButton';

interface ModalToolbarProps {
  /** Rendered opposite the close button. */
  children?: ReactNode;
}

export function ModalToolbar({children}: ModalToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <CloseButton />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', justifyContent: 'space-between'},
});
