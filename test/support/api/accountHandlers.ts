import type {FakeApi} from './FakeApi';
import {createErrorResponse} from './types';

/** The password reset code that the fake server accepts. */
export const RESET_CODE = '123456';

export function addAccountHandlers(api: FakeApi) {
  const findAccount = (email: string) =>
    [...api.accounts].find(
      ({profile}) => profile.email === email.toLowerCase(),
    );

  api.addHandler('POST', '/auth/signup', ({body}) => {
    if (findAccount(body.email)) {
      return createErrorResponse(409, 'email_taken');
    }
    const account = api.createAccount({
      email: body.email.toLowerCase(),
      password: body.password,
      profile: {name: null, dateOfBirth: null},
    });
    return {status: 201, body: api.issueTokens(account)};
  });

  api.addHandler('POST', '/auth/signin', ({body}) => {
    const account = findAccount(body.email);
    return account && account.password === body.password
      ? {status: 200, body: api.issueTokens(account)}
      : createErrorResponse(401, 'invalid_credentials');
  });

  api.addHandler('POST', '/auth/refresh', ({body}) => {
    const account = api.refreshTokens.get(body.refreshToken);
    return account && api.accounts.has(account)
      ? {status: 200, body: api.issueTokens(account)}
      : createErrorResponse(401, 'invalid_token');
  });

  api.addHandler('POST', '/auth/signout', ({body}) => {
    api.refreshTokens.get(body.refreshToken)?.devices.delete(body.deviceId);
    api.refreshTokens.delete(body.refreshToken);
    return {status: 204};
  });

  api.addHandler('POST', '/auth/password-reset', () => ({status: 204}));

  api.addHandler('POST', '/auth/password-reset/confirm', ({body}) => {
    const account = findAccount(body.email);
    if (!account || body.code !== RESET_CODE) {
      return createErrorResponse(400, 'invalid_reset_code');
    }
    account.password = body.password;
    return {status: 200, body: api.issueTokens(account)};
  });

  api.addHandler('DELETE', '/account', ({account}) => {
    api.accounts.delete(account);
    return {status: 204};
  });

  api.addHandler('GET', '/me', ({account}) => ({
    status: 200,
    body: account.profile,
  }));

  api.addHandler('PATCH', '/me', ({account, body}) => {
    const profile = {...account.profile, ...body};
    account.profile = {
      ...profile,
      aiConsentAt: profile.hasAiConsent
        ? profile.aiConsentAt ?? new Date().toISOString()
        : null,
      isProfileComplete: profile.name !== null && profile.dateOfBirth !== null,
    };
    return {status: 200, body: account.profile};
  });

  api.addHandler('PUT', '/me/device', ({account, body}) => {
    account.devices.set(body.deviceId, body);
    account.profile = {...account.profile, timezone: body.timezone};
    return {status: 204};
  });

  api.addHandler('GET', '/entitlement', ({account}) => ({
    status: 200,
    body: account.entitlement,
  }));
}
