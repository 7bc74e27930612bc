import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Column } from './Stack';

/** Fills a `fixed` screen with a card and its buttons, and clips the card while it moves. */
export function CardStepLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column isFlexible gap="md" style={styles.container}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, overflow: 'hidden' },
});
