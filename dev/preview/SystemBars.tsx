import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {createPortal} from 'react-dom';
import type {FakeNetworkMonitor} from '../fakes/FakeNetworkMonitor';
import {useObservableValue} from './useObservableValue';

const ONLINE_ICONS = ['signal', 'wifi', 'battery'] as const;
const OFFLINE_ICONS = ['airplane', 'battery'] as const;

interface SystemBarsProps {
  networkMonitor: FakeNetworkMonitor;
}

/** Draws a status bar and a home indicator. app.css adds the matching safe-area insets. */
export function SystemBars({networkMonitor}: SystemBarsProps) {
  const isOnline = useObservableValue(networkMonitor.isOnline);

  return createPortal(
    <div aria-hidden>
      <div className="status-bar">
        7:02
        <div className="status-bar-icons">
          {(isOnline ? ONLINE_ICONS : OFFLINE_ICONS).map(name => (
            <MaterialDesignIcons
              key={name}
              name={name}
              size={16}
              color="white"
            />
          ))}
        </div>
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
