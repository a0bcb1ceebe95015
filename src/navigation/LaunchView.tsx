import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Logo} from '../components/Logo';
import {createThemedStyles} from '../theme';

/** Continues the native launch screen while the session is read from storage. */
export function LaunchView(): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <Logo size={120} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
