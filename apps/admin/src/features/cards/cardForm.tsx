import type { ReactElement } from 'react';

import type { RecordForm } from '@admin/features/records/RecordModal';
import { SchemaFields } from '@admin/forms/SchemaFields';
import { UploadField } from '@admin/forms/UploadField';

import { VisualFields } from './VisualFields';

function CardFields(): ReactElement {
  return (
    <div className="columns">
      <div>
        <SchemaFields
          of="CardContent"
          names={[
            'deckId',
            'front',
            'back',
            'explanation',
            'trueStatement',
            'falseStatement',
            'source',
          ]}
        />
      </div>
      <div>
        <VisualFields />
        <UploadField type="image" isOptional />
      </div>
    </div>
  );
}

export const cardForm: RecordForm<'cards'> = {
  kind: 'cards',
  createTitle: 'Yeni kart',
  editTitle: 'Kartı düzenle',
  Fields: CardFields,
  blankValues: { visual: null },
  isWide: true,
};
