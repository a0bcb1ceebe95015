import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

// Android emits only the "did" events.
const SHOW_EVENT =
  Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

function getReportedHeight(): number {
  return Keyboard.isVisible() ? Keyboard.metrics()?.height ?? 0 : 0;
}

/** Returns the distance from the bottom of the window to the top of the keyboard, or 0. */
export function useKeyboardHeight(): number {
  const {bottom} = useSafeAreaInsets();
  const [height, setHeight] = useState(getReportedHeight);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, event => {
        Keyboard.scheduleLayoutAnimation(event);
        setHeight(event.endCoordinates.height);
      }),
      Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
      // Android, and an iOS screen that mounts while the keyboard closes, get only this event.
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android's reported height excludes the navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
