import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from '../../src/native/crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';
const STACKTRACE = {frames: [{function: 'saveTip', lineno: 1, colno: 42}]};
const EVENT = {
  release: 'app.dawnleaf@1.0.0+1',
  message: 'PRIVATE tip text',
  user: {id: 'PRIVATE installation id'},
  breadcrumbs: [{message: 'PRIVATE tip text'}],
  extra: {__serialized__: {text: 'PRIVATE tip text'}},
  request: {url: 'dawnleaf://tips/new?text=PRIVATE'},
  contexts: {
    app: {device_app_hash: 'PRIVATE'},
    device: {model: 'Pixel 9', name: 'PRIVATE name', id: 'PRIVATE'},
    os: {name: 'Android'},
  },
  exception: {
    values: [
      {
        type: 'SyntaxError',
        value: 'Unexpected token in "PRIVATE tip text"',
        stacktrace: STACKTRACE,
      },
    ],
  },
};

function getSentryOptions() {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  createCrashReporter('');

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('passes a reported error to Sentry', () => {
  const error = new Error('Render failed');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('removes personal fields and user text from an event', () => {
  const sentEvent = getSentryOptions().beforeSend(EVENT);

  expect(JSON.stringify(sentEvent)).not.toContain('PRIVATE');
});

it('keeps what locates the fault', () => {
  const sentEvent = getSentryOptions().beforeSend(EVENT);

  expect(sentEvent).toMatchObject({
    release: EVENT.release,
    contexts: {device: {model: 'Pixel 9'}, os: {name: 'Android'}},
    exception: {values: [{type: 'SyntaxError', stacktrace: STACKTRACE}]},
  });
});

it('disables the collection that native crash reports would include', () => {
  expect(getSentryOptions()).toMatchObject({
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableMemoryIntrospection: false,
  });
});
