import notifee, {EventType} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {TODAY_URL, type Links} from '../services/Links';
import NativePush from './specs/NativePush';

/**
 * Native code converts a notification tap to a link: `MainActivity` always, and
 * `SceneDelegate` when the tap launches the app. Only a running iOS app gets events.
 */
export const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  addUrlListener(listener) {
    const urlSubscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    const pushSubscription = NativePush.onPushTap(() => listener(TODAY_URL));
    const unsubscribeFromReminders = notifee.onForegroundEvent(({type}) => {
      if (Platform.OS === 'ios' && type === EventType.PRESS) {
        listener(TODAY_URL);
      }
    });
    return () => {
      urlSubscription.remove();
      pushSubscription.remove();
      unsubscribeFromReminders();
    };
  },

  openUrl: url => Linking.openURL(url),
};
