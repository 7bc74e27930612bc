import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ListGroup';

/** Says where the score formula's coefficients come from, and how certain each year's are. */
export function CoefficientSources(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('score.sourcesTitle')}>
      <ListRow label={t('score.derivedTitle')} description={t('score.derived')} />
      <ListRow label="2020–2024" description={t('score.certaintyFitted')} />
      <ListRow label="2026 P3" description={t('score.certaintyThirdParty')} />
      <ListRow label={t('score.placementSourceTitle')} description={t('score.placementSource')} />
    </ListGroup>
  );
}
