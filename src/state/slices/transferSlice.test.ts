import { parseExport, readExportFile } from '@/data/backup/exportFile';
import { ActiveLimitError } from '@/domain/activeLimit';
import { buildDataset, readFixture, seedProjects } from '@test/builders';
import { createTestStore } from '@test/environment';
import { planFile } from '@test/importPlans';
import { failStatements } from '@test/sqlConnection';

const frozenExport = String(readFixture('version-1.json'));
const createBacklogDataset = (title) => buildDataset(seedProjects({ backlog: [title] }));
const readBackup = async (services) => (await readExportFile(await services.preRestoreBackup.findFile())).dataset;

describe('restoreDataset', () => {
  it('exports the frozen version 1 file unchanged after restoring it', async () => {
    const { actions } = await createTestStore();

    await actions.restoreDataset(parseExport(frozenExport).dataset);

    expect(JSON.parse((await actions.createExportFile()).text)).toEqual(JSON.parse(frozenExport));
  });

  it('keeps the replaced data as the backup', async () => {
    const { actions, services } = await createTestStore({ dataset: createBacklogDataset('Old') });

    await actions.restoreDataset(createBacklogDataset('New'));

    expect(await readBackup(services)).toEqual(createBacklogDataset('Old'));
  });

  it('changes nothing when the backup cannot be written', async () => {
    const { actions, services, listTitles } = await createTestStore({ dataset: createBacklogDataset('Old') });
    services.preRestoreBackup.stageFile.mockRejectedValue(new Error('No space'));

    await expect(actions.restoreDataset(createBacklogDataset('New'))).rejects.toThrow('No space');

    expect(await listTitles('project', 'backlog')).toEqual(['Old']);
  });

  it('keeps the backup when restoring it fails', async () => {
    const { actions, services, connection } = await createTestStore({ dataset: createBacklogDataset('Old') });
    await actions.restoreDataset(createBacklogDataset('New'));
    failStatements(connection, /COMMIT/);

    await expect(actions.restoreDataset(await readBackup(services))).rejects.toThrow('Injected');

    expect(await readBackup(services)).toEqual(createBacklogDataset('Old'));
  });

  it('enforces the active limit inside the transaction', async () => {
    const { actions } = await createTestStore();

    await expect(actions.restoreDataset(buildDataset(seedProjects({ active: ['A', 'B', 'C'] })))).rejects.toThrow(
      ActiveLimitError,
    );
  });
});

describe('importRecords', () => {
  it.each(['someday.md', 'Wildlife pond.csv', 'ticktick.csv', 'readings.csv'])(
    'adds nothing when %s is imported again',
    async (fileName) => {
      const { actions, readData } = await createTestStore();
      const { plan } = await planFile(fileName);
      await actions.importRecords(plan);
      const expected = await readData();

      await actions.importRecords(plan);

      expect(await readData()).toEqual(expected);
    },
  );

  it('appends to the backlog, keeping equal titles of one source', async () => {
    const { actions, listTitles } = await createTestStore({ dataset: createBacklogDataset('Old') });

    await actions.importRecords((await planFile('', 'Same\nSame')).plan);

    expect(await listTitles('project', 'backlog')).toEqual(['Old', 'Same', 'Same']);
  });

  it('reports progress for a long import', async () => {
    const { actions } = await createTestStore();
    const onProgress = jest.fn();

    await actions.importRecords((await planFile('', 'Line\n'.repeat(4000))).plan, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});
