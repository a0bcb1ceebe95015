import type {Tokens} from '../../../src/services/TokenStore';
import type {PreviewServices} from '../services/createPreviewServices';
import {ActionButton} from './controls';
import {devApi} from './devApi';

const TEST_EMAILS = ['free@example.com', 'pro@example.com'];
const TEST_PASSWORD = 'dawnleaf-dev';

interface TestLoginsSectionProps {
  services: PreviewServices;
  onRestart: () => void;
}

export function TestLoginsSection({
  services,
  onRestart,
}: TestLoginsSectionProps) {
  async function signIn(email: string) {
    const {data: tokens} = await devApi.post<Tokens>('/auth/signin', {
      email,
      password: TEST_PASSWORD,
    });
    await services.tokenStore.saveTokens(tokens);
    await services.reminders.requestPermission();
    onRestart();
  }

  return (
    <section>
      <h2>Test logins</h2>
      {TEST_EMAILS.map(email => (
        <div key={email} className="row" role="group" aria-label={email}>
          {email}
          <ActionButton label="Sign in" onClick={() => signIn(email)} />
        </div>
      ))}
      <p>
        Password: <code>{TEST_PASSWORD}</code>
      </p>
    </section>
  );
}
