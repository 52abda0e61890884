import dayjs, { type Dayjs } from 'dayjs';

/** Formats `time` with the device's offset, as the manifest records it. */
export function formatDeviceTimestamp(time: Dayjs): string {
  return time.format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

export function getDeviceTimestamp(): string {
  return formatDeviceTimestamp(dayjs());
}
