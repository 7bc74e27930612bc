import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { EmojiTile } from '@/components/Emoji';
import { Column } from '@/components/Stack';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/tokens';

import { BarChartView } from './BarChartView';
import { ComparisonView } from './ComparisonView';
import { describeVisual } from './describeVisual';
import { FigureView } from './FigureView';
import { FormulaView } from './FormulaView';
import { HierarchyView } from './HierarchyView';
import { MapView } from './MapView';
import { SentenceView } from './SentenceView';
import { StepsView } from './StepsView';
import { TableView } from './TableView';
import { TimelineView } from './TimelineView';
import type { VisualProps } from './types';

function VisualBody({ visual, accent }: VisualProps): ReactElement {
  switch (visual.kind) {
    case 'barChart':
      return <BarChartView visual={visual} accent={accent} />;
    case 'comparison':
      return <ComparisonView visual={visual} accent={accent} />;
    case 'figure':
      return <FigureView visual={visual} accent={accent} />;
    case 'formula':
      return <FormulaView visual={visual} accent={accent} />;
    case 'hierarchy':
      return <HierarchyView visual={visual} accent={accent} />;
    case 'map':
      return <MapView visual={visual} accent={accent} />;
    case 'sentence':
      return <SentenceView visual={visual} accent={accent} />;
    case 'steps':
      return <StepsView visual={visual} accent={accent} />;
    case 'table':
      return <TableView visual={visual} accent={accent} />;
    case 'timeline':
      return <TimelineView visual={visual} accent={accent} />;
    case 'illustration':
      return (
        <Column align="center">
          <EmojiTile name={visual.icon} accent={accent} size={96} />
        </Column>
      );
  }
}

/** Draws a card's visual in the current theme. Screen readers get its text alternative. */
export function CardVisual({ visual, accent }: VisualProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      testID="card-visual"
      accessible
      role="img"
      aria-label={describeVisual(visual, t)}
      gap="sm"
      style={useStyles().frame}
    >
      <VisualBody visual={visual} accent={accent} />
      {visual.caption !== null && (
        <AppText variant="caption" tone="secondary" isCentered>
          {visual.caption}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.background,
  },
}));
