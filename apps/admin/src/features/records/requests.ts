import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, getData } from '@admin/api/client';
import type { ContentRecord, RecordKind, RecordQuery, Schemas } from '@admin/api/types';
import type { FormValues } from '@admin/forms/formState';

export type StatusAction = Schemas['StatusChange']['action'];
type StoredRecord = Pick<Schemas['EditableRecord'], 'id' | 'version'>;

interface RecordPage<Kind extends RecordKind> {
  records: ContentRecord<Kind>[];
  totalCount: number;
}

export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  query: RecordQuery,
): UseQueryResult<RecordPage<Kind>> {
  return useQuery({
    queryKey: ['records', kind, query],
    queryFn: async () => {
      const page = await getData(
        api.GET('/api/content/{kind}', { params: { path: { kind }, query } }),
      );
      // The API describes `data` as the union of all kinds.
      return page as unknown as RecordPage<Kind>;
    },
    placeholderData: keepPreviousData,
  });
}

export function fetchRecord(
  kind: RecordKind,
  id: string,
): Promise<StoredRecord & { data: FormValues }> {
  const params = { path: { kind, record_id: id } };
  return getData(api.GET('/api/content/{kind}/{record_id}', { params }));
}

export function saveRecord(
  kind: RecordKind,
  record: StoredRecord | undefined,
  data: FormValues,
): Promise<unknown> {
  if (!record)
    return getData(api.POST('/api/content/{kind}', { params: { path: { kind } }, body: { data } }));
  const params = { path: { kind, record_id: record.id } };
  return getData(
    api.PUT('/api/content/{kind}/{record_id}', { params, body: { version: record.version, data } }),
  );
}

export function changeStatus(
  kind: RecordKind,
  record: StoredRecord,
  action: StatusAction,
): Promise<unknown> {
  const params = { path: { kind, record_id: record.id } };
  const body = { version: record.version, action };
  return getData(api.POST('/api/content/{kind}/{record_id}/status', { params, body }));
}
