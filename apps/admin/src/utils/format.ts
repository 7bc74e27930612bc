import dayjs from 'dayjs';
import { deburr } from 'es-toolkit/string';

export function formatNumber(value: number, fractionDigits?: number): string {
  return value.toLocaleString('tr', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits ?? 7,
  });
}

export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatInstant(instant: string): string {
  return dayjs(instant).format('D MMM YYYY HH:mm');
}

/** Removes case and diacritics, so that `igdir` finds `IĞDIR`. */
export function foldText(text: string): string {
  return deburr(text.toLocaleLowerCase('tr').replaceAll('ı', 'i'));
}

export function formatPercent(percent = 0): string {
  return `%${percent}`;
}
