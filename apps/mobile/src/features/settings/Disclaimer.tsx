import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ListGroup';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        emoji="classical-building"
        label={t('sources.independentTitle')}
        description={t('sources.independent')}
      />
      <ListRow
        emoji="card-index-dividers"
        label={t('sources.cardsTitle')}
        description={t('sources.cards')}
      />
      <ListRow emoji="abacus" label={t('sources.scoresTitle')} description={t('sources.scores')} />
    </ListGroup>
  );
}
