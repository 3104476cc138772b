import Bugsnag, { type Client, type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import type { CrashReporter } from '../crash-reporter';

const REDACTED = '[REDACTED]';
const ERROR_CLASS_PATTERN = /^\w*Error$/;
const BUNDLE_FILE_PATTERN = /\.(js|jsx|ts|tsx|bundle|jsbundle)(\?\S*)?$/;
const DIRECTORY_PATTERN = /^.*[/ ]/;

function scrubEvent(event: Event): void {
  const originalMessages = event.errors.map((error) => error.errorMessage);
  const isMessageText = (text: string) =>
    originalMessages.some((message) => message.includes(text));

  for (const error of event.errors) {
    // The stack parser reads the lines of a multi-line message as frames.
    error.stacktrace = error.stacktrace.filter(
      ({ file, lineNumber }) =>
        lineNumber !== undefined && BUNDLE_FILE_PATTERN.test(file) && !isMessageText(file),
    );
    // On iOS the bundle's directory holds a UUID that identifies the installation.
    for (const frame of error.stacktrace) frame.file = frame.file.replace(DIRECTORY_PATTERN, '');
    error.errorMessage = REDACTED;
    if (!ERROR_CLASS_PATTERN.test(error.errorClass)) error.errorClass = 'Error';
  }
  // Event has no public method that lists or clears every metadata section.
  const { metaData } = JSON.parse(JSON.stringify(event)) as { metaData: object };
  Object.keys(metaData).forEach((section) => event.clearMetadata(section));
  event.setUser();
  event.device.id = undefined;
  event.context = undefined;
  event.breadcrumbs = [];
  // Bugsnag records the sender's address unless the payload supplies one.
  event.request = { clientIp: REDACTED };
}

export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  let client: Client | null = null;
  let isEnabled = false;

  function prepareEvent(event: Event): boolean {
    if (!isEnabled) return false;
    try {
      scrubEvent(event);
      return true;
    } catch {
      // Bugsnag still sends the event when a callback throws.
      return false;
    }
  }

  return {
    isConfigured: Boolean(apiKey),
    setEnabled(value) {
      isEnabled = value;
      if (!isEnabled || !apiKey || client) return;
      // Bugsnag subscribes to NetInfo, which on iOS would request a Google URL every minute.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      client = Bugsnag.start({
        apiKey,
        autoTrackSessions: false,
        enabledBreadcrumbTypes: [],
        maxBreadcrumbs: 0,
        logger: null,
        onError: prepareEvent,
      });
    },
    reportError: (error) => client?.notify(error instanceof Error ? error : new Error(REDACTED)),
  };
}
