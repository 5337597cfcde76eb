import { createFirebaseCrashReporter } from './firebaseCrashReporter';

const PRIVATE_MESSAGE = 'Kitchen for ana@example.com\n    at Rosenweg 4';
const flushPromises = () => new Promise(setImmediate);

async function startReporter(overrides = {}) {
  const crashlytics = { getCrashlytics: jest.fn(), recordError: jest.fn() };
  const reporter = createFirebaseCrashReporter({
    isConfigured: true,
    loadCrashlytics: async () => crashlytics,
    ...overrides,
  });
  await flushPromises();
  return { reporter, crashlytics };
}

async function getSentError(error) {
  const { reporter, crashlytics } = await startReporter();
  reporter.recordError(error);
  await flushPromises();
  return crashlytics.recordError.mock.calls[0][1];
}

describe('createFirebaseCrashReporter', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  it('sends the type and stack frames of a non-fatal error', async () => {
    const sentError = await getSentError(new RangeError(PRIVATE_MESSAGE));
    expect(sentError.stack).toMatch(/^RangeError\n\s+at .*firebaseCrashReporter\.test/);
  });

  it('sends no line of the message', async () => {
    const sentError = await getSentError(new RangeError(PRIVATE_MESSAGE));
    expect(sentError.message + sentError.stack).not.toMatch(/Kitchen|ana@|Rosenweg/);
  });

  it('sends only the type of a thrown string', async () => {
    expect((await getSentError(PRIVATE_MESSAGE)).message).toBe('thrown value of type string');
  });

  it('redacts an uncaught error before the handler of Crashlytics receives it', async () => {
    const crashlyticsHandler = jest.fn();
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    await startReporter();
    ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE_MESSAGE), true);
    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });

  it('does not load Firebase when isConfigured is false', async () => {
    const loadCrashlytics = jest.fn();
    await startReporter({ isConfigured: false, loadCrashlytics });
    expect(loadCrashlytics).not.toHaveBeenCalled();
  });

  it('drops reports when Firebase fails to load', async () => {
    const { reporter } = await startReporter({
      loadCrashlytics: () => Promise.reject(new Error('not linked')),
    });
    expect(() => reporter.recordError(new Error('failure'))).not.toThrow();
  });
});
