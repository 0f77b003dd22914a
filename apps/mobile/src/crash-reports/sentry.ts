import { Browser, init, Native } from 'sentry-expo';
import { Platform } from 'react-native';

type Options = NonNullable<Parameters<typeof init>[0]>;
type Report = Parameters<NonNullable<Options['beforeSend']>>[0];

const IS_WEB = Platform.OS === 'web';
const SCRIPT_FILE = /\.(js|bundle|jsbundle)$/;

/**
 * Keeps what is known to hold nobody's words. An error's message may quote a chat, as
 * `JSON.parse` does, and the SDK adds the address that opened the app, sign-in token included.
 */
function withoutText(report: Report, userId: string | undefined): Report {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk } = report;
  const values = report.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // The lines of a message can be mistaken for frames.
    stacktrace: {
      frames: stacktrace?.frames?.filter(
        ({ filename = '', colno }) => SCRIPT_FILE.test(filename) && colno !== undefined,
      ),
    },
  }));
  return {
    ...{ type: undefined, event_id, timestamp, level, platform, release, dist, environment, sdk },
    contexts: { os: report.contexts?.os, device: report.contexts?.device },
    exception: { values },
    user: { id: userId },
  };
}

/** To hear of rejections, the SDK would swap the running app's Promise for its own. */
function withoutPromisePatch(): Native.Integrations.ReactNativeErrorHandlers {
  return new Native.Integrations.ReactNativeErrorHandlers({
    onerror: false,
    onunhandledrejection: false,
  });
}

/** `audience` is asked at each crash, because the user, and on a phone the server, can change. */
export function startSentry(dsn: string, audience: () => { userId?: string } | null): void {
  init({
    dsn,
    // The native module is old, and is kept out of the build.
    enableNative: false,
    enableInExpoDevelopment: true,
    autoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: IS_WEB ? [] : [withoutPromisePatch()],
    beforeSend(report) {
      const current = audience();
      return current && withoutText(report, current.userId);
    },
  });
}

export function captureCrash(error: unknown): void {
  (IS_WEB ? Browser : Native).captureException(error);
}
