import { StyleSheet } from 'react-native';
import { createSampleDataset } from '@dev/datasets/sampleDataset';
import { NOW } from '@test/clock';
import { pressControl, renderApp, screen } from '@test/renderApp';

const LENGTH_PROPERTY_PATTERN = /^(padding|margin|top|bottom|left|right|inset)|([gG]ap|Radius|[wW]idth|[hH]eight)$/;

/** Returns the style values that a native view would reject, such as an unresolved token name. */
function listUnresolvedStyles() {
  const hostNodes = screen.UNSAFE_root.findAll((node) => node.type === 'View' || node.type === 'Text');
  const entries = hostNodes.flatMap((node) => Object.entries(StyleSheet.flatten(node.props.style) ?? {}));
  return entries.filter(([property, value]) => {
    if (typeof value !== 'string') return false;
    if (/color$/i.test(property)) return !/^(#|rgb|transparent)/.test(value);
    return LENGTH_PROPERTY_PATTERN.test(property) && !/^([\d.]+%|auto)$/.test(value);
  });
}

it.each([
  ['/', 'New'],
  ['/items/novel', 'Move to backlog'],
  ['/items/weight', 'Add entry'],
  ['/lanes/project?status=backlog', 'Activate Record an EP'],
  ['/documents/outline', 'More actions'],
  ['/documents', 'Search'],
])('resolves every token for the native renderer on %s after pressing %s', async (route, buttonName) => {
  await renderApp(route, { dataset: createSampleDataset(NOW) });

  await pressControl(buttonName);

  expect(listUnresolvedStyles()).toEqual([]);
});
