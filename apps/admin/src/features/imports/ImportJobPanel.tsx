import { useQuery } from '@tanstack/react-query';
import { Alert, Button, Flex } from 'antd';
import { type ReactElement, useEffect, useRef } from 'react';

import { api, getData } from '@admin/api/client';
import type { Schemas } from '@admin/api/types';
import { QueryError } from '@admin/components/Message';
import { ProgressBar } from '@admin/components/ProgressBar';
import { useAction } from '@admin/components/useAction';

import { ChangeSummary, RowErrors } from './ImportPreview';

const POLL_INTERVAL_MS = 700;
const ACTIVITY_LABELS: Record<string, string> = {
  reading: 'Dosya okunuyor. Uzun bir PDF bir iki dakika sürebilir.',
  applying: 'Değişiklikler uygulanıyor.',
};

export function ImportJobPanel({ startedJob }: { startedJob: Schemas['ImportJob'] }): ReactElement {
  const params = { path: { job_id: startedJob.id } };
  const query = useQuery({
    queryKey: ['import', startedJob.id],
    queryFn: () => getData(api.GET('/api/imports/{job_id}', { params })),
    initialData: startedJob,
    refetchInterval: ({ state }) =>
      ACTIVITY_LABELS[state.data?.status ?? ''] ? POLL_INTERVAL_MS : false,
  });
  const apply = useAction(async () => {
    await getData(api.POST('/api/imports/{job_id}/apply', { params }));
    return 'Aktarım başladı.';
  });
  const { fileName, status, progress, failureMessage, preview } = query.data;
  const panelRef = useRef<HTMLElement>(null);
  useEffect(() => {
    panelRef.current?.scrollIntoView({ block: 'nearest' });
  }, [status]);
  const activity = ACTIVITY_LABELS[status];
  const hasChanges =
    preview && preview.addedCount + preview.changedCount + preview.removedCount > 0;

  return (
    <Flex ref={panelRef} component="section" vertical gap={12} className="panel panel-padded">
      <Flex justify="space-between" align="center" gap={12}>
        <h2 className="user-text">{fileName}</h2>
        {status === 'ready' && hasChanges && (
          <Button
            type="primary"
            disabled={!apply.isIdle && !apply.isError}
            onClick={() => apply.mutate()}
          >
            Değişiklikleri uygula
          </Button>
        )}
      </Flex>
      <QueryError query={query} />
      {activity && (
        <div>
          <p className="secondary">{activity}</p>
          <ProgressBar label={activity} percent={Math.floor(progress * 100)} />
        </div>
      )}
      {status === 'ready' && (
        <Alert
          type="info"
          showIcon
          title={
            hasChanges
              ? 'Dosyada hata yok. Siz uygulayana kadar hiçbir şey değişmez.'
              : 'Dosya, kayıtlı içerikle aynı. Uygulanacak bir değişiklik yok.'
          }
        />
      )}
      {status === 'applied' && <Alert type="success" showIcon title="Aktarım tamamlandı." />}
      {failureMessage && (
        <Alert type="error" showIcon title={failureMessage} description="Hiçbir şey değişmedi." />
      )}
      {preview &&
        !failureMessage &&
        (preview.errorCount > 0 ? (
          <RowErrors preview={preview} />
        ) : (
          <ChangeSummary preview={preview} />
        ))}
    </Flex>
  );
}
