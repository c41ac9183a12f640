export interface CrashReporter {
  /** Reports a handled failure. `operation` is a fixed name such as "journal.write". */
  reportError: (operation: string, error: unknown) => void;
}

const STACK_FRAME_PATTERN = /^ {4}at .*:\d+:\d+\)?$/;

/**
 * Returns an error with the type and stack frames of `error` but not its message, because a
 * parser's or a server's message can quote journal content.
 */
export function redactError(operation: string, error: unknown): Error {
  const original = error instanceof Error ? error : undefined;
  const redacted = new Error(`${operation}: ${original?.name ?? typeof error}`);
  const stackLines = original?.stack?.replace(original.message, '').split('\n') ?? [];
  const frames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));
  redacted.stack = [`Error: ${redacted.message}`, ...frames].join('\n');
  return redacted;
}
