import { format } from 'date-fns/format';

/** Formats a timestamp in local time: "7 Jan 2027, 21:04". */
export function formatDateTime(timestamp: string | Date): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

/** Formats a timestamp in local time: "21:04:12". */
export function formatTimeOfDay(timestamp: string | Date): string {
  return format(timestamp, 'HH:mm:ss');
}
