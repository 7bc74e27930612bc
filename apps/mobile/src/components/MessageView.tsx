import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

import { AppText } from './AppText';
import { Mascot } from './Mascot';
import type { MascotPose } from './mascotArtwork';
import { Column } from './Stack';

interface MessageViewProps {
  pose: MascotPose;
  title: string;
  message?: string;
  /** Actions, or anything else that belongs below the message. */
  children?: ReactNode;
}

/** An empty state, an error or a result, told by the mascot. */
export function MessageView({ pose, title, message, children }: MessageViewProps): ReactElement {
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Column gap="sm" align="center">
        <Mascot pose={pose} size={useIsShortScreen() ? 104 : 170} />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText tone="secondary" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: spacing.lg } });
