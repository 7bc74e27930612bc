import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emoji } from '@/components/Emoji';
import { type AccentName, darkColors } from '@/theme/colors';

import type { Song } from './songList';

const BAR_COUNT = 7;
const BAR_LEVEL_COUNT = 6;
/** Each song blends its subject's colour into the next of these, so that neighbours differ. */
const SECOND_ACCENTS: AccentName[] = ['purple', 'red', 'blue', 'orange', 'teal'];

/** Draws the subject's icon over a waveform that the song's lyrics determine. */
export const SongCover = memo(function SongCover({
  song,
  size,
}: {
  song: Song;
  size: number;
}): ReactElement {
  // Artwork keeps its colours in both themes.
  const secondAccent = SECOND_ACCENTS[song.sortIndex % SECOND_ACCENTS.length] ?? song.subject.color;
  const barHeights = song.lyrics
    .slice(0, BAR_COUNT)
    .map((line) => (size * (1 + (line.text.length % BAR_LEVEL_COUNT))) / (BAR_LEVEL_COUNT + 2));
  return (
    <LinearGradient
      aria-hidden
      colors={[darkColors[song.subject.color].edge, darkColors[secondAccent].text]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, { width: size, height: size, borderRadius: size / 4 }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.waveform]}>
        {barHeights.map((height, index) => (
          <View
            key={index}
            style={[styles.bar, { height, width: size / 11, borderRadius: size }]}
          />
        ))}
      </View>
      <Emoji name={song.subject.icon} size={size * 0.56} />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  bar: { backgroundColor: darkColors.gradientOverlay },
});
