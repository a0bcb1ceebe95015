const LOCAL_HOUR = 9;

/** Returns a zone from UTC-12 to UTC+11 in which the current hour is `localHour`. */
function findTimeZone(localHour: number): string {
  const offset = localHour - new Date().getUTCHours();
  const wrappedOffset = offset < -12 ? offset + 24 : offset;
  // The sign in an Etc/GMT name is the opposite of its offset.
  return `Etc/GMT${wrappedOffset > 0 ? '-' : '+'}${Math.abs(wrappedOffset)}`;
}

/** The zone of test devices and accounts. No run reaches its midnight or its daily job. */
export const TIME_ZONE = findTimeZone(LOCAL_HOUR);
