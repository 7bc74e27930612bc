import type { ReactElement, ReactNode } from 'react';

import type { AccentName } from '@/theme/colors';

import { AppText } from './AppText';
import { Emoji } from './Emoji';
import { Panel } from './Panel';
import { Column, Row } from './Stack';

interface NoticeProps {
  emoji: string;
  title?: string;
  message: string;
  accent?: AccentName;
  /** Actions below the message. */
  children?: ReactNode;
}

export function Notice({ emoji, title, message, accent, children }: NoticeProps): ReactElement {
  return (
    <Panel accent={accent}>
      <Row gap="md">
        <Emoji name={emoji} size={30} />
        <Column isFlexible>
          {title !== undefined && <AppText variant="strong">{title}</AppText>}
          <AppText variant="small" tone={accent ? 'default' : 'secondary'}>
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </Panel>
  );
}
