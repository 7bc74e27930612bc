import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Panel } from '@/components/Panel';
import { QueryView } from '@/components/QueryView';
import { useLocalQuery } from '@/runtime/useLocalQuery';
import { spacing } from '@/theme/tokens';

import { CardAnswer } from './CardAnswer';
import { CardHeader } from './CardFace';
import { loadStudyCard } from './studyCards';

/** Shows one card with its answer, without rating it. */
export function CardSheet({ cardId, onClose }: { cardId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const cardQuery = useLocalQuery(['studyCard', cardId], (db) => loadStudyCard(db, cardId));
  return (
    <BottomSheet title={t('content.card')} onClose={onClose}>
      <QueryView query={cardQuery}>
        {(studyCard) =>
          studyCard ? (
            <Panel gap="xs" style={{ paddingHorizontal: spacing.md, paddingTop: spacing.xs }}>
              <CardHeader studyCard={studyCard} />
              <CardAnswer studyCard={studyCard} />
            </Panel>
          ) : (
            <AppText tone="secondary">{t('content.cardRemoved')}</AppText>
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
