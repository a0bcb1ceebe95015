import {createErrorResponse} from '../support/api/FakeApi';
import {createSyncedDevice, DAY_MS} from './support/fixtures';

it('sends a refused selection once when the device date is far ahead of the server date', async () => {
  const {api, account, device} = await createSyncedDevice();
  const serverDate = account.getLocalDate();
  account.getLocalDate = () => serverDate;
  const handler = jest
    .fn(() => new Promise(() => {}))
    .mockResolvedValueOnce(createErrorResponse(422, 'validation_failed'));
  api.addHandler('PUT', '/daily-selections/{date}', handler);
  jest.setSystemTime(Date.now() + 30 * DAY_MS);

  await device.launchApp();

  expect(handler).toHaveBeenCalledTimes(1);
});
