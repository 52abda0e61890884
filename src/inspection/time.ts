import dayjs from 'dayjs';

/** Returns the device's time with its offset, as the manifest records it. */
export function getDeviceTimestamp(): string {
  return dayjs().format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}
