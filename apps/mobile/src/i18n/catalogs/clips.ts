import { defineCatalog } from '../defineCatalog';

export const clips = defineCatalog({
  tr: {
    mute: 'Sesi kapat',
    openDeck: 'Kartlarla pekiştir',
    pause: 'Klibi duraklat: {{title}}',
    play: 'Klibi oynat: {{title}}',
    unmute: 'Sesi aç',
  },
  en: {
    mute: 'Mute',
    openDeck: 'Study the deck',
    pause: 'Pause clip: {{title}}',
    play: 'Play clip: {{title}}',
    unmute: 'Turn sound on',
  },
});
