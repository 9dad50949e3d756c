import dayjs from 'dayjs';

export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

export function formatDateTime(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY, h:mm a');
}
