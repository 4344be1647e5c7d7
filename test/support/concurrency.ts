export function runConcurrently<Result>(callCount: number, callback: (index: number) => Result) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => callback(index)));
}

/** Sends `requestCount` requests concurrently, and returns the number of responses by status. */
export async function countConcurrentStatuses(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<{ status: number }>,
) {
  const responses = await runConcurrently(requestCount, sendRequest);
  const countByStatus: Record<number, number> = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}
