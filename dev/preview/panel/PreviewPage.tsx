import {useRef, useState} from 'react';
import type {PreviewServices} from '../services/createPreviewServices';
import {BillingSection} from './BillingSection';
import {DailyJobSection} from './DailyJobSection';
import {DeviceSection} from './DeviceSection';
import {MailSection} from './MailSection';
import {NotificationsSection} from './NotificationsSection';
import {TestLoginsSection} from './TestLoginsSection';

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [services, setServices] = useState<PreviewServices>();

  function handleFrameLoad() {
    const appWindow = frameRef.current?.contentWindow;
    setServices(appWindow?.previewServices);
    appWindow?.addEventListener('pagehide', () => setServices(undefined));
  }

  function restartApp() {
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main className="preview">
      <iframe
        ref={frameRef}
        title="Dawnleaf"
        src="/app.html?systemBars"
        width={390}
        height={844}
        onLoad={handleFrameLoad}
      />
      <aside className="panel">
        <h1>
          Dawnleaf <small>Dev panel</small>
        </h1>
        {services && (
          <div className="sections">
            <TestLoginsSection services={services} onRestart={restartApp} />
            <DeviceSection services={services} onRestart={restartApp} />
            <NotificationsSection services={services} />
            <BillingSection services={services} />
            <DailyJobSection />
            <MailSection />
          </div>
        )}
      </aside>
    </main>
  );
}
