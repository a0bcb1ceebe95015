import {usePolledResponse} from './devApi';

const VISIBLE_MAIL_COUNT = 3;

interface SentMail {
  recipient: string;
  code: string;
}

export function MailSection() {
  const mails = usePolledResponse<SentMail[]>('/dev/mail') ?? [];

  return (
    <section>
      <h2>Mailed codes</h2>
      {mails.slice(0, VISIBLE_MAIL_COUNT).map(({recipient, code}) => (
        <div key={recipient + code} className="row">
          {recipient}
          <code>{code}</code>
        </div>
      ))}
      {mails.length === 0 && <p>Password reset codes appear here.</p>}
    </section>
  );
}
