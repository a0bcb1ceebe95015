import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {PRODUCT_IDS, type Transaction} from '../../src/services/Billing';
import {createEntitlement} from '../support/api/FakeApi';
import {renderApp} from '../support/renderApp';

const isIos = Platform.OS === 'ios';

function renderSettings(billingPlatform: Transaction['billingPlatform']) {
  return renderApp({
    initialRoute: 'Settings',
    seed: ({account}) => {
      account.entitlement = createEntitlement('pro', {
        billingPlatform,
        productId: PRODUCT_IDS.year,
      });
    },
  });
}

it('opens subscription management for the current product', async () => {
  const {user, services} = await renderSettings(
    isIos ? 'app_store' : 'play_store',
  );

  await user.press(screen.getByRole('button', {name: 'Manage subscription'}));

  expect(services.billing.managedProductIds).toEqual([PRODUCT_IDS.year]);
});

it('names the billing platform of a subscription bought on the other platform', async () => {
  await renderSettings(isIos ? 'play_store' : 'app_store');

  expect(
    screen.getByText(isIos ? /through Google Play/ : /through the App Store/),
  ).toBeVisible();
});
