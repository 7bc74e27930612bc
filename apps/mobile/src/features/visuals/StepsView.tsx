import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';

import { EntryBox, getEntryAccent } from './EntryBox';
import type { VisualProps } from './types';

export function StepsView(props: VisualProps<'steps'>): ReactElement {
  return (
    <Column align="center">
      {props.visual.steps.map((step, index) => {
        const accent = getEntryAccent(props, step);
        return (
          <Fragment key={index}>
            {index > 0 && <Icon name="arrow-down" size={16} />}
            <EntryBox accent={accent} style={{ alignSelf: 'stretch' }}>
              <AppText variant={accent ? 'label' : 'small'} tone={accent} isCentered>
                {step}
              </AppText>
            </EntryBox>
          </Fragment>
        );
      })}
    </Column>
  );
}
