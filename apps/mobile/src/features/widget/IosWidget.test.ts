import { runInNewContext } from 'node:vm';

import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';

import { parseTime } from '@testing/progress';
import { buildWidgetSource } from '@testing/widget';

import { IosWidget } from './IosWidget';
import { buildWidgetContent } from './widgetContent';

const CONTENT = buildWidgetContent(buildWidgetSource(), parseTime('2027-01-11T12:00'));

/** Evaluates the layout as the extension does: without its module's imports and variables. */
function evaluateLayout(environment = {}) {
  const createNode = (_type, props) => props;
  const jsxRuntime = { _jsx: createNode, _jsxs: createNode, _jsxDEV: createNode, _jsxFileName: '' };
  const layout = runInNewContext(`(${IosWidget})`, { ...components, ...modifiers, ...jsxRuntime });
  return layout(CONTENT, {
    widgetFamily: 'systemMedium',
    showsContainerBackground: true,
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    ...environment,
  });
}

function getTexts(node) {
  return typeof node === 'string' ? [node] : [node.children ?? []].flat().flatMap(getTexts);
}

it('shows the countdown, the streak and the quote in the medium size', () => {
  expect(getTexts(evaluateLayout())).toEqual(['Until your exam', '2', '10 days', 'First quote']);
});

it('omits the quote in the small size', () => {
  expect(getTexts(evaluateLayout({ widgetFamily: 'systemSmall' }))).toEqual([
    'Until your exam',
    '10 days',
    '2',
  ]);
});

it('links to Home', () => {
  expect(evaluateLayout().modifiers).toContainEqual(modifiers.widgetURL('akilda://home'));
});

it('draws its own background on iOS 16', () => {
  const root = evaluateLayout({ widgetContentMargins: undefined });

  expect(root.modifiers.map(({ $type }) => $type)).toContain('background');
});

it('uses the system text colour when iOS removes the background', () => {
  const root = evaluateLayout({ showsContainerBackground: false });

  expect(root.modifiers).toContainEqual(modifiers.foregroundStyle('primary'));
});
