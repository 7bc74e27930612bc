import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ListGroup';

import { type CardSource, GAME_MODES, MODE_APPEARANCES } from './gameModes';

/** Starts a game or free practice on `source`. */
export function GameModeList({ source }: { source: CardSource }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('games.title')}>
      {GAME_MODES.map((mode) => (
        <ListRow
          key={mode}
          emoji={MODE_APPEARANCES[mode].emoji}
          label={t(`games.${mode}`)}
          description={t(`games.${mode}Description`)}
          onPress={() => navigation.navigate('Game', { mode, source })}
        />
      ))}
    </ListGroup>
  );
}
