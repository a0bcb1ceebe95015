/** Enough to transfer 20 MB at 600 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 300_000;
