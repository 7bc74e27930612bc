import { clamp } from 'es-toolkit/math';
import { type ReactElement, useState } from 'react';
import { FlatList, type NativeScrollEvent } from 'react-native';

import { useLocalMutation } from '@/runtime/useLocalQuery';

import { type ClipFeed, storedLastClipId } from './clipFeed';
import { ClipPage, type PageSize } from './ClipPage';
import type { ClipPlayback } from './useClipPlayback';

/** A page becomes active when this share of it is in view. */
const ACTIVATION_RATIO = 0.9;

interface ClipPagerProps {
  feed: ClipFeed;
  pageSize: PageSize;
  playback: ClipPlayback;
}

/**
 * Two pages have players: the one in view and the next. A third player exists briefly during a
 * swipe, because React creates the new one before it releases the old one.
 */
export function ClipPager({ feed, pageSize, playback }: ClipPagerProps): ReactElement {
  const { clips } = feed;
  const [initialIndex] = useState(feed.startIndex);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const activeIndex = Math.min(scrolledIndex, clips.length - 1);
  const { mutate: saveLastClipId } = useLocalMutation(storedLastClipId.save);

  function handleScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    // A list that is closed during a swipe reports one last event, with no size and offset 0.
    if (layoutMeasurement.height === 0) return;
    const position = contentOffset.y / pageSize.height;
    if (Math.abs(position - activeIndex) < ACTIVATION_RATIO) return;
    const index = clamp(Math.round(position), 0, clips.length - 1);
    setScrolledIndex(index);
    saveLastClipId(clips[index]?.id ?? null);
    playback.play();
  }

  return (
    <FlatList
      testID="clip-feed"
      data={clips}
      keyExtractor={(clip) => clip.id}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={5}
      getItemLayout={(_, index) => ({
        index,
        length: pageSize.height,
        offset: pageSize.height * index,
      })}
      scrollEventThrottle={16}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      renderItem={({ item: clip, index }) => {
        const backgroundStage = index === activeIndex + 1 ? 'preloading' : 'inactive';
        return (
          <ClipPage
            clip={clip}
            counter={`${index + 1}/${clips.length}`}
            size={pageSize}
            stage={index === activeIndex ? 'active' : backgroundStage}
            playback={playback}
          />
        );
      }}
    />
  );
}
