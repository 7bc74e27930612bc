import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Row } from './Stack';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <Row gap="sm" justify="space-between" style={{ flexWrap: 'wrap', rowGap: 0 }}>
      <AppText role="heading" variant="heading" style={{ flexShrink: 1 }}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" tone="secondary">
          {detail}
        </AppText>
      )}
    </Row>
  );
}
