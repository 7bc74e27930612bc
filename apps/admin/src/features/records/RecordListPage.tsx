import { PlusOutlined, SearchOutlined } from '@ant-design/icons';
import { Button, Flex, Input, Segmented, Table, type TableColumnsType } from 'antd';
import { debounce } from 'es-toolkit/function';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { ContentRecord, RecordKind, RecordQuery } from '@admin/api/types';
import { EmptyMessage, QueryError } from '@admin/components/Message';
import { Page } from '@admin/components/Page';
import type { FormValues } from '@admin/forms/formState';
import { formatInstant, formatNumber } from '@admin/utils/format';

import { RecordActions, StatusTag } from './RecordActions';
import { type RecordForm, RecordModal } from './RecordModal';
import { useRecords } from './requests';

const PAGE_SIZE = 20;
const SEARCH_DELAY_MS = 250;
const VISIBILITY_OPTIONS = [
  { value: false, label: 'Güncel' },
  { value: true, label: 'Kaldırılanlar' },
];

interface RecordListPageProps<Kind extends RecordKind> {
  recordForm: RecordForm<Kind>;
  title: string;
  description: string;
  columns: TableColumnsType<ContentRecord<Kind>>;
  /** Restricts the list, and presets the same fields of a new record. */
  filter?: RecordQuery & FormValues;
  filterControls?: ReactNode;
  actions?: ReactNode;
}

export function RecordListPage<Kind extends RecordKind>({
  recordForm,
  title,
  description,
  columns,
  filter,
  filterControls,
  actions,
}: RecordListPageProps<Kind>): ReactElement {
  const { kind } = recordForm;
  const [search, setSearch] = useState('');
  const [setSearchLater] = useState(() => debounce(setSearch, SEARCH_DELAY_MS));
  const [showsRemoved, setShowsRemoved] = useState(false);
  const [editing, setEditing] = useState<{ record?: ContentRecord<Kind> }>();
  const query: RecordQuery = {
    ...filter,
    search: search || undefined,
    status: showsRemoved ? 'removed' : undefined,
  };
  // A page number belongs to one query; another query starts at its first page.
  const queryKey = JSON.stringify(query);
  const [paging, setPaging] = useState({ queryKey, page: 1 });
  const page = paging.queryKey === queryKey ? paging.page : 1;
  const records = useRecords(kind, { ...query, page, pageSize: PAGE_SIZE });
  if (page > 1 && records.data?.records.length === 0 && !records.isPlaceholderData) {
    setPaging({ queryKey, page: page - 1 });
  }

  const sharedColumns: TableColumnsType<ContentRecord<Kind>> = [
    { title: 'Durum', width: 90, render: (_, { status }) => <StatusTag status={status} /> },
    {
      title: 'Son değişiklik',
      width: 150,
      render: (_, record) => (
        <div className="secondary small nowrap" title={`${record.version}. sürüm`}>
          <p>{record.updatedBy ?? 'Hazır içerik'}</p>
          <p>{formatInstant(record.updatedAt)}</p>
        </div>
      ),
    },
    {
      title: 'İşlemler',
      align: 'right',
      width: 150,
      render: (_, record) => (
        <RecordActions kind={kind} record={record} onEdit={() => setEditing({ record })} />
      ),
    },
  ];
  const emptyText =
    search || showsRemoved
      ? 'Bu ölçütlere uyan kayıt yok.'
      : `Burada henüz kayıt yok. “${recordForm.createTitle}” ile başlayın.`;
  const createButton = (
    <Button type="primary" icon={<PlusOutlined aria-hidden />} onClick={() => setEditing({})}>
      {recordForm.createTitle}
    </Button>
  );

  return (
    <Page
      title={title}
      description={description}
      actions={
        <>
          {actions}
          {createButton}
        </>
      }
    >
      <Flex gap={8} wrap>
        <Input
          className="filter-wide"
          aria-label="Ara"
          placeholder="Ara"
          prefix={<SearchOutlined aria-hidden />}
          maxLength={200}
          allowClear
          onChange={(event) => setSearchLater(event.target.value.trim())}
        />
        {filterControls}
        <Segmented
          aria-label="Görünüm"
          options={VISIBILITY_OPTIONS}
          value={showsRemoved}
          onChange={setShowsRemoved}
        />
      </Flex>
      <QueryError query={records} />
      <Table
        className="panel"
        rowKey="id"
        columns={[...columns, ...sharedColumns]}
        dataSource={records.data?.records}
        loading={records.isPending || records.isPlaceholderData}
        scroll={{ x: 860 }}
        locale={{ emptyText: records.isSuccess ? <EmptyMessage text={emptyText} /> : ' ' }}
        pagination={{
          current: page,
          pageSize: PAGE_SIZE,
          total: records.data?.totalCount,
          showSizeChanger: false,
          showTotal: (total) => `${formatNumber(total)} kayıt`,
          onChange: (nextPage) => setPaging({ queryKey, page: nextPage }),
        }}
      />
      {editing && (
        <RecordModal
          recordForm={recordForm}
          record={editing.record}
          presetValues={filter}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}
