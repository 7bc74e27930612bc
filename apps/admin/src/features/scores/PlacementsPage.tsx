import { DownloadOutlined } from '@ant-design/icons';
import { useQuery } from '@tanstack/react-query';
import { Button } from 'antd';
import { pick } from 'es-toolkit/object';
import { type ReactElement, useState } from 'react';

import { api, BASE_URL, getData } from '@admin/api/client';
import { ConfirmButton } from '@admin/components/ConfirmButton';
import { SearchSelect } from '@admin/components/Selects';
import { useAction } from '@admin/components/useAction';
import { RecordListPage } from '@admin/features/records/RecordListPage';
import type { RecordForm } from '@admin/features/records/RecordModal';
import { SchemaFields } from '@admin/forms/SchemaFields';
import { formatNumber } from '@admin/utils/format';

import { formatTableName, type TableKey } from './placementTables';

function PlacementFields(): ReactElement {
  return (
    <>
      <div className="field-row">
        <SchemaFields of="PlacementRow" names={['year', 'round', 'level']} />
      </div>
      <SchemaFields of="PlacementRow" names={['scoreYear', 'positionTitle', 'institution']} />
      <div className="field-row">
        <SchemaFields of="PlacementRow" names={['province', 'minScore', 'quota']} />
      </div>
    </>
  );
}

const placementForm: RecordForm<'placementRows'> = {
  kind: 'placementRows',
  createTitle: 'Yeni satır',
  editTitle: 'Satırı düzenle',
  Fields: PlacementFields,
};

function TableActions({ tableKey }: { tableKey: TableKey }): ReactElement {
  const { year, round, level } = tableKey;
  const removeTable = useAction(async () => {
    await getData(api.DELETE('/api/placement-tables', { params: { query: tableKey } }));
    return 'Tablo kaldırıldı.';
  });
  return (
    <>
      <ConfirmButton
        danger
        loading={removeTable.isPending}
        question={`${formatTableName(tableKey)} tablosu kaldırılsın mı?`}
        consequence="Bütün satırları uygulamada gizlenir. Önce Excel’e aktarıp saklayabilirsiniz."
        onConfirm={() => removeTable.mutate()}
      >
        Tabloyu kaldır
      </ConfirmButton>
      <Button
        icon={<DownloadOutlined aria-hidden />}
        href={`${BASE_URL}/api/exports/placements?year=${year}&round=${round}&level=${level}`}
        download
      >
        Excel’e aktar
      </Button>
    </>
  );
}

export function PlacementsPage(): ReactElement {
  const { data: tables = [] } = useQuery({
    queryKey: ['placementTables'],
    queryFn: () => getData(api.GET('/api/placement-tables')),
  });
  const [tableName, setTableName] = useState<string>();
  const table = tables.find((item) => formatTableName(item) === tableName);
  const tableKey = table && pick(table, ['year', 'round', 'level']);
  return (
    <RecordListPage
      recordForm={placementForm}
      title="Taban puanlar"
      description="ÖSYM’nin yeni tablosunu “Dosyadan aktar” ile yükleyin."
      filter={tableKey}
      filterControls={
        <SearchSelect
          className="filter-wide"
          aria-label="Tabloya göre süz"
          placeholder="Bütün tablolar"
          allowClear
          options={tables.map(formatTableName).map((name) => ({ value: name, label: name }))}
          value={table && tableName}
          onChange={setTableName}
        />
      }
      actions={tableKey && <TableActions tableKey={tableKey} />}
      columns={[
        {
          title: 'Kadro ve kurum',
          render: (_, { data }) => (
            <div className="user-text">
              <strong>{data.positionTitle}</strong>
              <p className="secondary small">
                {[data.institution, data.province].filter(Boolean).join(' · ')}
              </p>
            </div>
          ),
        },
        {
          title: 'Tablo',
          className: 'nowrap',
          render: (_, { data }) => `${data.year}/${data.round} · ${data.level}`,
        },
        {
          title: 'Taban puan',
          className: 'nowrap',
          align: 'right',
          render: (_, { data }) => formatNumber(data.minScore, 5),
        },
        { title: 'Kontenjan', align: 'right', render: (_, { data }) => formatNumber(data.quota) },
      ]}
    />
  );
}
