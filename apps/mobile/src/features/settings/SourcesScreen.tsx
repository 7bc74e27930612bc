import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/Toast';
import { CoefficientSources } from '@/features/score/CoefficientSources';

import { Disclaimer } from './Disclaimer';

const SOURCES = [
  { name: 'ÖSYM', descriptionKey: 'sources.osym', url: 'https://www.osym.gov.tr' },
  {
    name: 'Mevzuat Bilgi Sistemi',
    descriptionKey: 'sources.legislation',
    url: 'https://www.mevzuat.gov.tr',
  },
  {
    name: 'FSRS',
    descriptionKey: 'sources.fsrs',
    url: 'https://github.com/open-spaced-repetition/ts-fsrs',
  },
  { name: 'Natural Earth', descriptionKey: 'sources.map', url: 'https://www.naturalearthdata.com' },
  {
    name: 'Fluent Emoji',
    descriptionKey: 'sources.emoji',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  { name: 'Nunito', descriptionKey: 'sources.font', url: 'https://github.com/googlefonts/nunito' },
] as const;

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('sources.title')} />}>
      <Disclaimer />
      <CoefficientSources />
      <ListGroup title={t('sources.sources')}>
        {SOURCES.map(({ name, descriptionKey, url }) => (
          <ListRow
            key={name}
            label={name}
            description={t(descriptionKey)}
            onPress={() => void openURL(url).catch(() => showToast(t('sources.linkFailed'), 'red'))}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
