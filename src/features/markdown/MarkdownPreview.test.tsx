import { Image } from 'react-native';
import { pressControl, renderApp, screen } from '@test/renderApp';

const openPreview = (body) =>
  renderApp('/documents/D', { seed: ({ addDocument }) => addDocument('Title', body, { id: 'D' }) });

it('toggles the source of a pressed checkbox', async () => {
  const app = await openPreview('```\n- [ ] code\n```\n\n- [ ] One\n- [ ] Two');

  await pressControl('Two', 'checkbox');

  expect((await app.readData()).documents[0].body).toBe('```\n- [ ] code\n```\n\n- [ ] One\n- [x] Two');
});

it('opens a web link only after a confirmation that shows its address', async () => {
  const { services } = await openPreview('[tides](https://example.com/tides)');

  await pressControl('tides', 'link');
  expect(screen.getByText('https://example.com/tides')).toBeOnTheScreen();
  expect(services.openUrl).not.toHaveBeenCalled();
  await pressControl('Open in browser');

  expect(services.openUrl).toHaveBeenCalledWith('https://example.com/tides');
});

it('renders a link with another scheme as text', async () => {
  await openPreview('[Ring me](tel:123)');

  expect(screen.getByText('Ring me')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

it('renders an image as a link with its alt text', async () => {
  await openPreview('![Map](https://example.com/map.png)');

  expect(screen.getByRole('link', { name: 'Map' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

it('puts tables and code in horizontal scroll views', async () => {
  await openPreview('| a | b |\n| - | -: |\n| 1 | 2 |\n\n    code');

  expect(screen.getAllByTestId('horizontal-scroller')).toHaveLength(2);
});

it('keeps single line breaks', async () => {
  await openPreview('one\ntwo  \nthree');

  expect(screen.getByText('one\ntwo\nthree', { normalizer: (text) => text })).toBeOnTheScreen();
});

it('keeps all text inside Text components around a nested image', async () => {
  await openPreview('**a ![b](c) d** [e ![f](g) h](https://example.com) ![*i*](j) k');

  const viewsWithText = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.children.some((child) => typeof child === 'string'),
  );

  expect(viewsWithText).toHaveLength(0);
});
