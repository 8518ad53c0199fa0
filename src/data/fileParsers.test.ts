import fc from 'fast-check';
import { FileError } from '@/domain/fileProblems';
import { LANES } from '@/domain/item';
import { createFile, readFixture } from '@test/builders';
import { createTestStore } from '@test/environment';
import { planFile } from '@test/importPlans';
import { readExportFile } from './backup/exportFile';
import { readDocumentFile } from './import/documentFormat';
import { readImportFile } from './import/importSource';

const RUN_OPTIONS = { seed: 20270109, numRuns: 400 };

const insertion = fc.oneof(
  fc.constantFrom('"', ',', ';', '\t', '\n', '\r', '', '-', '0', '9999', '▪', 'x'.repeat(250)),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const edits = fc.array(fc.record({ offset: fc.nat(), deleteCount: fc.nat(6), insertion }), {
  minLength: 1,
  maxLength: 5,
});

function applyEdits(text, textEdits) {
  return textEdits.reduce((result, edit) => {
    const start = edit.offset % result.length;
    return result.slice(0, start) + edit.insertion + result.slice(start + edit.deleteCount);
  }, text);
}

const expectFileError = (error) => expect(error).toBeInstanceOf(FileError);

describe('limits', () => {
  it.each([
    [readImportFile, 10],
    [readDocumentFile, 10],
    [readExportFile, 100],
  ])('%p rejects more than %d MB without reading it', async (readFile, maxMegabytes) => {
    const file = {
      name: 'large',
      byteCount: maxMegabytes * 1024 * 1024 + 1,
      readBytes: () => Promise.reject(new Error('Unexpected read')),
    };

    await expect(readFile(file)).rejects.toMatchObject({ problem: { code: 'tooLarge', maxMegabytes } });
  });

  it('rejects a document of more than 500,000 characters', async () => {
    await expect(readDocumentFile(createFile('long.md', 'a'.repeat(500_001)))).rejects.toMatchObject({
      problem: { code: 'documentTooLong' },
    });
  });
});

describe('fuzzing gives a storable result or a FileError', () => {
  it.each(['someday.md', 'Wildlife pond.csv', 'ticktick.csv', 'readings.csv'])('for edits of %s', async (fileName) => {
    const { actions } = await createTestStore();
    const text = String(readFixture(fileName));

    await fc.assert(
      fc.asyncProperty(edits, fc.constantFrom(...LANES), async (textEdits, lane) => {
        await planFile(fileName, applyEdits(text, textEdits), { lane }).then(
          ({ plan }) => plan && actions.importRecords(plan),
          expectFileError,
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('for an export with one value replaced', async () => {
    const { actions } = await createTestStore();
    const original = JSON.parse(String(readFixture('version-1.json')));
    const replacement = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom(null, 0, 1, 'kitchen', 'active', 'project', '2027-01-01', '2027-01-01T00:00:00Z'),
    );

    await fc.assert(
      fc.asyncProperty(fc.nat(260), replacement, async (targetIndex, newValue) => {
        let valueIndex = 0;
        const text = JSON.stringify(original, (_, value) => (valueIndex++ === targetIndex ? newValue : value));
        await readExportFile(createFile('export.json', text)).then(
          ({ dataset }) => actions.restoreDataset(dataset),
          expectFileError,
        );
      }),
      RUN_OPTIONS,
    );
  });

  it.each([readImportFile, readExportFile, readDocumentFile])('for random bytes in %p', (readFile) =>
    fc.assert(
      fc.asyncProperty(
        fc.uint8Array(),
        async (bytes) => void (await readFile(createFile('random.csv', bytes)).catch(expectFileError)),
      ),
      RUN_OPTIONS,
    ),
  );
});
