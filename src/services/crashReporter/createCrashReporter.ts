import Bugsnag, { type Event, type Stackframe } from '@bugsnag/expo';

import type { Id } from '@domain/records/ids';

import type { CrashReporter } from './CrashReporter';

/** The metadata sections that Bugsnag's own plugins add. */
const DEFAULT_METADATA_SECTIONS = ['app', 'device'];

const ANY_KEY = /^/;
const BUNDLE_FILE = /\.(bundle|jsbundle|hbc|js|tsx?)(\?|\/\/&|$)/;

export function createCrashReporter(apiKey: string): CrashReporter {
  let currentUserId: Id | undefined;

  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // Bugsnag copies a thrown value that is not an Error into the metadata.
    redactedKeys: [ANY_KEY],
    logger: null,
    onError: (event) => scrubEvent(event, currentUserId),
  });

  return {
    setUserId(userId) {
      currentUserId = userId;
    },
    reportError(error) {
      Bugsnag.notify(error, (event) => {
        event.unhandled = true;
        event.severity = 'error';
      });
    },
  };
}

function scrubEvent(event: Event, userId: Id | undefined): void {
  // Bugsnag substitutes a persistent device id for a missing user id.
  event.setUser(userId);
  event.device = {};
  // `type` is the platform. With the version and the build number, it selects the source map.
  const { type, version, versionCode, bundleVersion, releaseStage } = event.app;
  event.app = { type, version, versionCode, bundleVersion, releaseStage };
  DEFAULT_METADATA_SECTIONS.forEach((section) => event.clearMetadata(section));

  for (const error of event.errors) {
    // A message can quote user text, and the stack parser can misread its lines as frames.
    error.errorMessage = '';
    error.stacktrace = error.stacktrace.filter(isBundleFrame);
  }
}

function isBundleFrame(frame: Stackframe): boolean {
  return frame.columnNumber !== undefined && BUNDLE_FILE.test(frame.file);
}
