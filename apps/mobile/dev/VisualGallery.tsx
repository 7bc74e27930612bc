import type { ApiSchemas } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Stack';
import { CardVisual } from '@/features/visuals/CardVisual';
import type { AccentName } from '@/theme/colors';
import { loadFonts } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { useEffect, useState, type ReactElement } from 'react';

/** The flashcard's width on a 320 px phone. */
const CARD_WIDTH = 288;
/** The root element is a flex row, which would otherwise stretch the gallery to its height. */
const GALLERY_STYLE = { flexWrap: 'wrap', alignSelf: 'flex-start' } as const;

interface GalleryPage {
  cards: ApiSchemas['Card'][];
  accent: AccentName;
}

/** Shows the visuals of the cards that are passed to `window.showVisuals`, at their narrowest. */
export function VisualGallery(): ReactElement {
  const [page, setPage] = useState<GalleryPage | null>(null);
  useEffect(() => {
    void loadFonts().then(() => Object.assign(window, { showVisuals: setPage }));
  }, []);
  return (
    <ThemeProvider preference="auto">
      <Row testID="gallery" align="stretch" isFlexible style={GALLERY_STYLE}>
        {page?.cards.map(({ id, back, visual }) => (
          <Panel key={id} id={id} gap="xs" style={{ width: CARD_WIDTH, padding: spacing.md }}>
            <AppText variant="tag">
              {id} · {back}
            </AppText>
            {visual && <CardVisual visual={visual} accent={page.accent} />}
          </Panel>
        ))}
      </Row>
    </ThemeProvider>
  );
}
