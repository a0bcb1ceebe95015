import {useState} from 'react';
import {LINK_PREFIX} from '../../../src/services/Links';
import type {PreviewServices} from '../services/createPreviewServices';
import {useObservableValue} from '../useObservableValue';
import {ActionButton, SwitchRow} from './controls';

interface DeviceSectionProps {
  services: PreviewServices;
  onRestart: () => void;
}

export function DeviceSection({services, onRestart}: DeviceSectionProps) {
  const {links, networkMonitor} = services;
  const isAirplaneModeOn = useObservableValue(networkMonitor.isAirplaneModeOn);
  const openedUrl = useObservableValue(links.openedUrl);
  const [url, setUrl] = useState(`${LINK_PREFIX}tips/new?text=Start%20small`);

  return (
    <section>
      <h2>Device</h2>
      <SwitchRow
        label="Airplane mode"
        value={isAirplaneModeOn}
        onChange={isOn => networkMonitor.setAirplaneMode(isOn)}
      />
      <div className="row">
        App process
        <ActionButton label="Restart" onClick={onRestart} />
      </div>
      <div className="row">
        <input
          type="text"
          aria-label="Link"
          value={url}
          onChange={event => setUrl(event.target.value)}
        />
        <ActionButton label="Open link" onClick={() => links.emitUrl(url)} />
      </div>
      {openedUrl && <p>The app opened {openedUrl}</p>}
    </section>
  );
}
