import type { WidgetSource } from '@/features/widget/types';
import type { HomeWidget } from '@/services/types';

/** Keeps the latest source instead of drawing a widget. */
export class FakeHomeWidget implements HomeWidget {
  source: WidgetSource | null = null;

  async update(source: WidgetSource): Promise<void> {
    this.source = source;
  }
}
