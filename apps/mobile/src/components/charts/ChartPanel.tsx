import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Emoji, type EmojiName } from '@/components/Emoji';
import { Panel } from '@/components/Panel';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';

interface ChartPanelProps {
  title: string;
  /** The chart's main figure, in words. */
  summary: string;
  isEmpty: boolean;
  emptyEmoji: EmojiName;
  emptyMessage: string;
  children: ReactNode;
}

/** A titled chart, or its empty state. */
export function ChartPanel({
  title,
  summary,
  isEmpty,
  emptyEmoji,
  emptyMessage,
  children,
}: ChartPanelProps): ReactElement {
  return (
    <Panel gap="sm">
      <SectionHeader title={title} />
      {isEmpty ? (
        <Row gap="md">
          <Emoji name={emptyEmoji} size={36} />
          <Column isFlexible>
            <AppText variant="small" tone="secondary">
              {emptyMessage}
            </AppText>
          </Column>
        </Row>
      ) : (
        <>
          <AppText variant="small" tone="secondary">
            {summary}
          </AppText>
          {children}
        </>
      )}
    </Panel>
  );
}
