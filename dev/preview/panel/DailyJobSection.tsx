import {useState} from 'react';
import {ActionButton, SwitchRow} from './controls';
import {devApi, usePolledResponse} from './devApi';

export function DailyJobSection() {
  const storedFailure = usePolledResponse<{isEnabled: boolean}>(
    '/dev/ai-failure',
  );
  const [isFailureEnabled, setIsFailureEnabled] = useState<boolean>();

  async function saveAiFailure(isEnabled: boolean) {
    await devApi.put('/dev/ai-failure', {isEnabled});
    setIsFailureEnabled(isEnabled);
  }

  return (
    <section>
      <h2>AI and push</h2>
      <SwitchRow
        label="AI calls fail"
        value={isFailureEnabled ?? storedFailure?.isEnabled ?? false}
        onChange={saveAiFailure}
      />
      <div className="row">
        Morning job
        <ActionButton
          label="Run now"
          onClick={() => devApi.post('/dev/daily-job', {})}
        />
      </div>
    </section>
  );
}
