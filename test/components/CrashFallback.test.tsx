import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

const renderError = new Error('uses24HourClock failed');

async function renderCrashedApp() {
  const app = await renderApp();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(app.services.device, 'uses24HourClock').mockImplementation(() => {
    throw renderError;
  });
  await app.user.press(screen.getByText('Settings'));
  return app;
}

it('reports a render error', async () => {
  const {services} = await renderCrashedApp();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

it('returns to Today on Retry', async () => {
  const {user} = await renderCrashedApp();

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Add your first book')).toBeVisible();
});
