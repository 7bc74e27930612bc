import { useFormatters } from '@/i18n/formatters';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns a function that formats a byte count as "11,8 MB". */
export function useFormatFileSize(): (byteCount: number) => string {
  const { formatNumber } = useFormatters();
  return (byteCount) => `${formatNumber(byteCount / BYTES_PER_MEGABYTE, 1)} MB`;
}
