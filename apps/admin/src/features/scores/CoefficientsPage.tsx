import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import type { Schemas } from '@admin/api/types';
import { RecordListPage } from '@admin/features/records/RecordListPage';
import type { RecordForm } from '@admin/features/records/RecordModal';
import { useForm } from '@admin/forms/formState';
import { VALUE_LABELS } from '@admin/forms/labels';
import { SchemaFields } from '@admin/forms/SchemaFields';
import { formatNumber } from '@admin/utils/format';

const SAMPLE_APTITUDE_NET = 45;
const SAMPLE_CULTURE_NET = 40;

function formatSampleScore({
  base,
  aptitudeWeight,
  cultureWeight,
}: Partial<Schemas['ScoreCoefficients']>): string {
  if (typeof base !== 'number' || !aptitudeWeight || !cultureWeight) return '—';
  const score = base + aptitudeWeight * SAMPLE_APTITUDE_NET + cultureWeight * SAMPLE_CULTURE_NET;
  return formatNumber(clamp(score, 40, 100), 3);
}

function CoefficientFields(): ReactElement {
  const { values } = useForm();
  return (
    <>
      <div className="field-row">
        <SchemaFields of="ScoreCoefficients" names={['year', 'level', 'base']} />
      </div>
      <div className="field-row">
        <SchemaFields of="ScoreCoefficients" names={['aptitudeWeight', 'cultureWeight']} />
      </div>
      <SchemaFields of="ScoreCoefficients" names={['evidence']} />
      <div className="panel panel-padded">
        <p className="secondary">
          {SAMPLE_APTITUDE_NET} Genel Yetenek ve {SAMPLE_CULTURE_NET} Genel Kültür neti olan aday şu
          tahmini görür:
        </p>
        <output className="sample-score">{formatSampleScore(values)}</output>
      </div>
    </>
  );
}

const coefficientsForm: RecordForm<'scoreCoefficients'> = {
  kind: 'scoreCoefficients',
  createTitle: 'Yeni katsayılar',
  editTitle: 'Katsayıları düzenle',
  Fields: CoefficientFields,
};

export function CoefficientsPage(): ReactElement {
  return (
    <RecordListPage
      recordForm={coefficientsForm}
      title="Katsayılar"
      description="Puan hesaplayıcı, her puan türünün en yeni yılını kullanır."
      columns={[
        {
          title: 'Sınav',
          render: (_, { data }) => (
            <strong>
              {data.year} · {VALUE_LABELS[data.level]}
            </strong>
          ),
        },
        { title: 'Sabit', render: (_, { data }) => formatNumber(data.base) },
        { title: 'G. Yetenek', render: (_, { data }) => formatNumber(data.aptitudeWeight) },
        { title: 'G. Kültür', render: (_, { data }) => formatNumber(data.cultureWeight) },
        {
          title: `${SAMPLE_APTITUDE_NET} + ${SAMPLE_CULTURE_NET} net`,
          render: (_, { data }) => formatSampleScore(data),
        },
      ]}
    />
  );
}
