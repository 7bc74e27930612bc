import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useRuntime } from '@/runtime/RuntimeContext';

import { SEND_REPORTS_KEY } from './CardReportSender';
import { type CardReport, enqueueReport } from './reportQueue';

export function useReportCard(): UseMutationResult<void, Error, Omit<CardReport, 'id'>> {
  const { database, services } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report) =>
      database.write((tx) => enqueueReport(tx, { ...report, id: services.generateId() })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SEND_REPORTS_KEY }),
  });
}
