import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const ERROR_TYPES = ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'URIError'];
/** The names that the bundler gives. A line of an error's message can parse as a frame, so no other name is trusted. */
const BUNDLE = /(?:^|[\s/])(index\.android\.bundle|main\.jsbundle|[\w-]+-[0-9a-f]{32}\.js)$/;

const position = ({ filename = '', lineno, colno }: StackFrame): StackFrame[] => {
  const bundle = BUNDLE.exec(filename)?.[1];
  return bundle ? [{ filename: `app:///${bundle}`, lineno, colno, in_app: true }] : [];
};

const outline = ({ type = '', stacktrace, mechanism }: Exception): Exception => ({
  type: ERROR_TYPES.includes(type) ? type : 'Error',
  mechanism: { type: 'generic', handled: mechanism?.handled !== false },
  stacktrace: { frames: (stacktrace?.frames ?? []).flatMap(position) },
});

/** Builds a new event from the few fields that cannot hold what a user entered. The message is never one of them. */
export const allowedEvent = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  release: event.release,
  level: event.level,
  platform: 'javascript',
  tags: { os: Platform.OS },
  exception: { values: (event.exception?.values ?? []).map(outline) },
});
