const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure up to a cap. The jitter spreads the retries of many devices. */
export function computeBackoffDelay(
  failureCount: number,
  random: number = Math.random(),
): number {
  const maxDelay = Math.min(
    BASE_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return (maxDelay * (1 + random)) / 2;
}
