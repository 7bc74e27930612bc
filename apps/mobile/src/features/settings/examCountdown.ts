import { countDaysUntil } from '@/utils/time';

export type ExamCountdown =
  { kind: 'unset' | 'today' | 'passed' } | { kind: 'upcoming'; examDate: string; dayCount: number };

export function getExamCountdown(examDate: string | null, now: number): ExamCountdown {
  if (examDate === null) return { kind: 'unset' };
  const dayCount = countDaysUntil(examDate, now);
  if (dayCount > 0) return { kind: 'upcoming', examDate, dayCount };
  return { kind: dayCount === 0 ? 'today' : 'passed' };
}
