import { parseTime } from '@testing/progress';
import { buildWidgetSource } from '@testing/widget';

import { buildWidgetContent, buildWidgetTimeline, TIMELINE_DAY_COUNT } from './widgetContent';
import { WIDGET_THEMES } from './widgetThemes';

const UPDATED_AT = parseTime('2027-01-11T23:50');

function buildContentAt(localTime, overrides) {
  return buildWidgetContent(buildWidgetSource(overrides), parseTime(localTime));
}

describe('buildWidgetContent', () => {
  it('shows the countdown, the streak and the quote of the day', () => {
    expect(buildContentAt('2027-01-11T23:50')).toMatchObject({
      headline: '10 days',
      streak: '2',
      quote: 'First quote',
    });
  });

  it('shows one day fewer and the next quote after midnight', () => {
    expect(buildContentAt('2027-01-12T00:01')).toMatchObject({
      headline: '9 days',
      quote: 'Second quote',
    });
  });

  it('keeps the streak until the next day ends', () => {
    expect(buildContentAt('2027-01-12T23:59').streak).toBe('2');
  });

  it('shows a streak of 0 after a missed day', () => {
    expect(buildContentAt('2027-01-13T00:01').streak).toBe('0');
  });

  it.each([
    [null, 'Set exam date'],
    ['2027-01-12', '1 day'],
    ['2027-01-11', 'Exam day'],
    ['2027-01-10', 'Exam day passed'],
  ])('shows examDate %s as "%s"', (examDate, expected) => {
    expect(buildContentAt('2027-01-11T12:00', { examDate }).headline).toBe(expected);
  });

  it('uses the language of the source', () => {
    expect(buildContentAt('2027-01-11T12:00', { language: 'tr' }).headline).toBe('10 gün');
  });

  it('uses the palette of the selected theme', () => {
    expect(buildContentAt('2027-01-11T12:00', { widgetTheme: 6 }).palette).toBe(
      WIDGET_THEMES[5].palette,
    );
  });
});

describe('buildWidgetTimeline', () => {
  it('has an entry for the next local midnight', () => {
    expect(buildWidgetTimeline(buildWidgetSource(), UPDATED_AT)[1]).toMatchObject({
      date: new Date(parseTime('2027-01-12T00:00')),
      props: { headline: '9 days', streak: '2', quote: 'Second quote' },
    });
  });

  it('ends with a placeholder instead of an outdated countdown', () => {
    const timeline = buildWidgetTimeline(buildWidgetSource({ examDate: '2027-09-01' }), UPDATED_AT);

    expect(timeline.slice(TIMELINE_DAY_COUNT)).toMatchObject([
      { props: { headline: 'Open Akılda' } },
    ]);
  });

  it('contains neither null nor undefined, which UserDefaults rejects', () => {
    const source = buildWidgetSource({ examDate: null, quotes: [], streakDates: [] });

    const values = buildWidgetTimeline(source, UPDATED_AT).flatMap(({ props }) =>
      Object.values(props),
    );

    expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
  });
});
