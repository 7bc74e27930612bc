import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { useExamCountdown } from '@/features/settings/useExamCountdown';
import { useProfile } from '@/features/settings/useSettings';
import { useFormatters } from '@/i18n/formatters';
import { useLocalQuery } from '@/runtime/useLocalQuery';
import { parseLocalDate } from '@/utils/time';

import { loadReadiness } from './readiness';

function SubjectBars({ examDate }: { examDate: string }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { level } = useProfile();
  const query = useLocalQuery(['readiness', level, examDate], (db) =>
    loadReadiness(db, level, parseLocalDate(examDate)),
  );
  return (
    <QueryView query={query}>
      {(subjects) =>
        subjects.map(({ subject, cardCount, seenCount, recalledCount }) => (
          <Column key={subject.id} gap="xs">
            <Row gap="sm">
              <AppText variant="label" style={{ flex: 1 }}>
                {subject.name}
              </AppText>
              <AppText variant="caption" tone="secondary">
                {t('decks.seen', { seenCount, cardCount })}
              </AppText>
              <AppText variant="label" tone={subject.color}>
                {formatPercent(recalledCount / cardCount)}
              </AppText>
            </Row>
            <ProgressBar
              label={subject.name}
              progress={recalledCount / cardCount}
              accent={subject.color}
            />
          </Column>
        ))
      }
    </QueryView>
  );
}

export function ReadinessPanel(): ReactElement {
  const { t } = useTranslation();
  const countdown = useExamCountdown();
  if (countdown.kind !== 'upcoming') {
    return (
      <Notice
        emoji="calendar"
        title={t('examPlan.readiness')}
        message={t('examPlan.readinessNeedsDate')}
      />
    );
  }
  return (
    <Panel>
      <SectionHeader title={t('examPlan.readiness')} detail={t('examPlan.estimate')} />
      <SubjectBars examDate={countdown.examDate} />
      <AppText variant="caption" tone="secondary">
        {t('examPlan.readinessNote')}
      </AppText>
    </Panel>
  );
}
