import * as inputModule from '@/components/forms/TextInput';
import * as textModule from '@/components/Text';
import * as markdownParser from '@/features/markdown/markdownParser';
import { createSampleDataset } from '@dev/datasets/sampleDataset';
import { NOW } from '@test/clock';
import { advanceTimers, fireEvent, getField, pressControl, renderApp } from '@test/renderApp';

const textSpy = jest.spyOn(textModule, 'Text');
const inputSpy = jest.spyOn(inputModule, 'TextInput');
const splitBlocksSpy = jest.spyOn(markdownParser, 'splitBlocks');

/** Returns the texts and the labels of the inputs that render during `interact`. */
async function recordRenders(interact) {
  [textSpy, inputSpy, splitBlocksSpy].forEach((spy) => spy.mockClear());
  await interact();
  return {
    texts: textSpy.mock.calls.map(([{ children }]) => children).sort(),
    inputLabels: [...new Set(inputSpy.mock.calls.map(([{ label }]) => label))],
  };
}

async function typeCharacter(label) {
  fireEvent.changeText(getField(label), `${getField(label).props.value}a`);
  await advanceTimers(50);
}

const openSample = (route) => renderApp(route, { dataset: createSampleDataset(NOW) });

it('renders only the row and the progress for a checklist tap', async () => {
  await openSample('/items/novel');

  const renders = await recordRenders(() => pressControl('Draft chapter 2', 'checkbox'));

  expect(renders).toEqual({ texts: ['6 of 12', '6/12', 'Draft chapter 2'], inputLabels: [] });
});

it.each([
  ['/items/novel/edit', 'Title'],
  ['/items/novel/edit', 'Step 2'],
  ['/items/novel', 'What did you get done?'],
  ['/documents/new', 'Body'],
])('renders only the field for a keystroke on %s in "%s"', async (route, label) => {
  await openSample(route);
  await typeCharacter(label);

  expect(await recordRenders(() => typeCharacter(label))).toEqual({ texts: [], inputLabels: [label] });
});

it('renders only the title for the first keystroke in the editor sheet', async () => {
  await openSample('/');
  await pressControl('New');

  expect(await recordRenders(() => typeCharacter('Title'))).toEqual({ texts: [], inputLabels: ['Title'] });
});

it('parses no Markdown for a keystroke', async () => {
  await openSample('/documents/outline');
  expect(splitBlocksSpy).toHaveBeenCalled();
  await pressControl('Edit', 'tab');

  await recordRenders(() => typeCharacter('Body'));

  expect(splitBlocksSpy).not.toHaveBeenCalled();
});
