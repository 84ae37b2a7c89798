const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export function retryDelayMs(
  failureCount: number,
  retryAfterMs: number,
): number {
  const backoff = FIRST_RETRY_MS * 2 ** (failureCount - 1);
  return Math.max(Math.min(backoff, LONGEST_RETRY_MS), retryAfterMs);
}
