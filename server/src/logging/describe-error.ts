interface ErrorDescription {
  type: string;
  code?: string;
  frames?: string[];
  cause?: ErrorDescription;
}

/**
 * Describes an error for the log without its message, because drivers quote query parameters and
 * recipients there.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackWithoutMessage = (error.stack ?? '').replace(error.message, '');
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: stackWithoutMessage.match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
