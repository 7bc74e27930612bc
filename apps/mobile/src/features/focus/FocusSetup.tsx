import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IntegerRow } from '@/components/IntegerRow';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';

import { FocusHeader } from './FocusHeader';
import { PHASE_MINUTES_RANGE } from './focusStorage';
import { MusicPicker } from './MusicPicker';
import { useStartFocusRun, useUpdateFocusPreferences } from './mutations';
import { PHASE_APPEARANCE } from './phaseAppearance';
import type { FocusOverview } from './queries';
import { TimerDial } from './TimerDial';

export function FocusSetup({ overview }: { overview: FocusOverview }): ReactElement {
  const { t } = useTranslation();
  const startRun = useStartFocusRun();
  const updatePreferences = useUpdateFocusPreferences();
  const { preferences } = overview;
  const lengthRow = { ...PHASE_MINUTES_RANGE, unit: t('focus.minuteUnit') };
  return (
    <Screen
      header={<FocusHeader todaysFocusSec={overview.todaysFocusSec} />}
      footer={<Button label={t('focus.start')} onPress={startRun} />}
    >
      <TimerDial
        phase="focus"
        state="idle"
        remainingSec={preferences.focusMinutes * 60}
        progress={0}
      />
      <ListGroup>
        <IntegerRow
          {...lengthRow}
          emoji={PHASE_APPEARANCE.focus.emoji}
          label={t('focus.focusLength')}
          description={t('focus.focusLengthDescription')}
          presets={[15, 25, 45, 60]}
          value={preferences.focusMinutes}
          onChange={(focusMinutes) => updatePreferences({ focusMinutes })}
        />
        <IntegerRow
          {...lengthRow}
          emoji={PHASE_APPEARANCE.break.emoji}
          label={t('focus.breakLength')}
          description={t('focus.breakLengthDescription')}
          presets={[5, 10, 15, 20]}
          value={preferences.breakMinutes}
          onChange={(breakMinutes) => updatePreferences({ breakMinutes })}
        />
      </ListGroup>
      <MusicPicker overview={overview} />
    </Screen>
  );
}
