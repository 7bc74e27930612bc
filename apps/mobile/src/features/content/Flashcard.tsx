import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet, AccessibilityInfo } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { CardAnswer } from './CardAnswer';
import { CardFace } from './CardFace';
import type { StudyCard } from './studyCards';

const SWIPE_DISTANCE = 96;
const FLIP_DURATION_MS = 320;
const PERSPECTIVE = 1200;

interface FlashcardProps {
  studyCard: StudyCard;
  isRevealed: boolean;
  onReveal: () => void;
  /** Once the answer shows, a swipe to the right means recalled, and one to the left forgotten. */
  onSwipe: (isRecalled: boolean) => void;
}

/** A card that flips to its answer. Give it a new `key` for each card. */
export function Flashcard({ studyCard, isRevealed, onReveal, onSwipe }: FlashcardProps): ReactElement {
  const { primary, red } = useTheme().colors;
  const angle = useSharedValue(0);
  const offsetX = useSharedValue(0);
  useEffect(() => angle.set(withTiming(isRevealed ? 180 : 0, { duration: FLIP_DURATION_MS })), [angle, isRevealed]);

  const answer = studyCard.card.back;
useEffect(() => {
if (isRevealed) AccessibilityInfo.announceForAccessibility(answer);
}, [answer, isRevealed]);

const swipe = usePanGesture({
    enabled: isRevealed,
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onUpdate: (event) => offsetX.set(event.translationX),
    onDeactivate: (event) => {
      if (!event.canceled && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, event.translationX > 0);
      }
      offsetX.set(withSpring(0));
    },
  });

  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { rotate: `${offsetX.get() / 30}deg` }],
  }));
  const outlineStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(offsetX.get()) / SWIPE_DISTANCE),
    borderColor: offsetX.get() > 0 ? primary : red.text,
  }));
  // Opacity hides the far side, because Android does not honour backfaceVisibility reliably.
  const frontStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - 180}deg` }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View testID="flashcard" style={[styles.card, swipeStyle]}>
        <Animated.View aria-hidden={isRevealed} style={[StyleSheet.absoluteFill, frontStyle]}>
          <CardFace studyCard={studyCard}>
            <Pressable accessible={false} tabIndex={-1} onPress={onReveal} style={styles.question}>
              <AppText role="heading" variant="question" isCentered>
                {studyCard.card.front}
              </AppText>
            </Pressable>
          </CardFace>
        </Animated.View>
        {isRevealed && (
          <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
            <CardFace studyCard={studyCard}>
              <CardAnswer studyCard={studyCard} />
            </CardFace>
          </Animated.View>
        )}
        <Animated.View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  question: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.xxl },
  outline: { borderWidth: 4, borderRadius: radius.card, pointerEvents: 'none' },
});
