import { Alert, Statistic, Table } from 'antd';
import type { ReactElement } from 'react';

import type { Schemas } from '@admin/api/types';
import { formatTableName } from '@admin/features/scores/placementTables';
import { formatNumber } from '@admin/utils/format';

interface PreviewProps {
  preview: Schemas['ImportPreview'];
}

export function RowErrors({ preview: { errors, errorCount } }: PreviewProps): ReactElement {
  const truncation = errorCount > errors.length ? ` İlk ${errors.length} hata aşağıda.` : '';
  return (
    <>
      <Alert
        type="error"
        showIcon
        title={`Dosyada ${formatNumber(errorCount)} hata var; hiçbir satır aktarılmadı.${truncation} Düzeltip dosyayı yeniden seçin.`}
      />
      <Table
        size="small"
        dataSource={errors.map((error, key) => ({ ...error, key }))}
        pagination={{ hideOnSinglePage: true, showSizeChanger: false }}
        columns={[
          { title: 'Satır', dataIndex: 'row', className: 'nowrap' },
          { title: 'Sütun', dataIndex: 'column', className: 'nowrap' },
          { title: 'Sorun', dataIndex: 'message', className: 'user-text' },
        ]}
      />
    </>
  );
}

export function ChangeSummary({ preview }: PreviewProps): ReactElement {
  const counts = {
    'Okunan satır': preview.rowCount,
    Yeni: preview.addedCount,
    Değişen: preview.changedCount,
    'Aynı kalan': preview.unchangedCount,
    Kaldırılan: preview.removedCount,
  };
  return (
    <>
      <div className="field-row">
        {Object.entries(counts).map(([title, count]) => (
          <Statistic key={title} title={title} value={count} groupSeparator="." />
        ))}
      </div>
      {preview.tables.map((table) => (
        <p key={formatTableName(table)}>
          <strong>{formatTableName(table)}</strong>: {formatNumber(table.rowCount)} satır,{' '}
          {formatNumber(table.quota)} kontenjan, {table.scoreYear} sınavının puanlarıyla.
        </p>
      ))}
      {preview.tables.length > 0 && (
        <p className="secondary small">
          Kadrosu, kurumu ve ili aynı olan satırlar birleştirilir: en düşük puan ve toplam kontenjan
          alınır.
          {preview.skippedCount > 0 &&
            ` Kimsenin yerleşmediği ${formatNumber(preview.skippedCount)} satır atlandı.`}
        </p>
      )}
      {preview.sampleRows.length > 0 && (
        <Table
          size="small"
          caption="İlk satırlar"
          pagination={false}
          scroll={{ x: 860 }}
          dataSource={preview.sampleRows.map((cells, key) => ({ cells, key }))}
          columns={preview.sampleHeaders.map((title, index) => ({
            title,
            className: 'small',
            dataIndex: ['cells', index],
          }))}
        />
      )}
    </>
  );
}
