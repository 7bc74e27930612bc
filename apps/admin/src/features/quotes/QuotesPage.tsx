import dayjs from 'dayjs';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import { SearchSelect } from '@admin/components/Selects';
import { RecordListPage } from '@admin/features/records/RecordListPage';
import type { RecordForm } from '@admin/features/records/RecordModal';
import { SelectField } from '@admin/forms/inputs';
import { SchemaFields } from '@admin/forms/SchemaFields';

const LEAP_YEAR = 2000;

function formatMonthDay(monthDay: string): string {
  return dayjs(`${LEAP_YEAR}-${monthDay}`).format('D MMMM');
}

function QuoteFields(): ReactElement {
  const options = range(366)
    .map((offset) => dayjs(`${LEAP_YEAR}-01-01`).add(offset, 'day').format('MM-DD'))
    .map((value) => ({ value, label: formatMonthDay(value) }));
  return (
    <>
      <SelectField path={['date']} label="Gün" component={SearchSelect} selectProps={{ options }} />
      <SchemaFields of="Quote" names={['text']} />
    </>
  );
}

const quoteForm: RecordForm<'quotes'> = {
  kind: 'quotes',
  createTitle: 'Yeni söz',
  editTitle: 'Sözü düzenle',
  Fields: QuoteFields,
};

export function QuotesPage(): ReactElement {
  return (
    <RecordListPage
      recordForm={quoteForm}
      title="Günün sözleri"
      description="Her günün bir sözü olur ve her yıl aynı gün gösterilir."
      columns={[
        {
          title: 'Gün',
          width: 120,
          render: (_, { data }) => <strong>{formatMonthDay(data.date)}</strong>,
        },
        { title: 'Söz', className: 'user-text', render: (_, { data }) => data.text },
      ]}
    />
  );
}
