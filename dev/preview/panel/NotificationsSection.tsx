import dayjs from 'dayjs';
import {TODAY_URL} from '../../../src/services/Links';
import type {NotificationPermission} from '../../../src/services/Reminders';
import type {PreviewServices} from '../services/createPreviewServices';
import {useObservableValue} from '../useObservableValue';
import {SelectRow} from './controls';
import {usePolledResponse} from './devApi';

const PERMISSIONS: NotificationPermission[] = [
  'undetermined',
  'granted',
  'denied',
];

interface SentPush {
  pushToken: string;
  title: string;
  body: string;
  url: string;
  sentAt: string;
}

interface NotificationButtonProps {
  caption: string;
  content: {title: string; body: string};
  onClick: () => void;
}

function NotificationButton({
  caption,
  content,
  onClick,
}: NotificationButtonProps) {
  return (
    <button className="notification" onClick={onClick}>
      <small>{caption}</small>
      <strong>{content.title}</strong>
      {content.body}
    </button>
  );
}

export function NotificationsSection({services}: {services: PreviewServices}) {
  const {links, pushGateway, reminders} = services;
  const permission = useObservableValue(reminders.permission);
  const reminder = useObservableValue(reminders.scheduledReminder);
  const pushToken = useObservableValue(pushGateway.pushToken);
  const pushes = usePolledResponse<SentPush[]>('/dev/pushes');
  const latestPush = pushes?.find(push => push.pushToken === pushToken);

  return (
    <section>
      <h2>Notifications</h2>
      <SelectRow
        label="Permission"
        options={PERMISSIONS}
        value={permission}
        onChange={reminders.permission.setValue}
      />
      {reminder ? (
        <NotificationButton
          caption={`Reminder, daily at ${reminder.time}`}
          content={reminder}
          onClick={() => links.emitUrl(TODAY_URL)}
        />
      ) : (
        <p>No reminder is scheduled.</p>
      )}
      {latestPush ? (
        <NotificationButton
          caption={`Push, sent at ${dayjs(latestPush.sentAt).format(
            'HH:mm:ss',
          )}`}
          content={latestPush}
          onClick={() => links.emitUrl(latestPush.url)}
        />
      ) : (
        <p>No push was sent to this device.</p>
      )}
    </section>
  );
}
