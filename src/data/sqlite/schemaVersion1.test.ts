import { readFixture } from '@test/builders';
import { createSqlConnection } from '@test/sqlConnection';
import { initializeStorage } from '../storage';

it.each([
  "UPDATE items SET title = ''",
  "UPDATE items SET status = 'completed' WHERE id = 'kitchen'",
  'UPDATE items SET sortIndex = 0',
  'UPDATE settings SET activeProjectLimit = 11',
  'UPDATE monitorDetails SET periodValue = 366',
  "UPDATE obligationDetails SET dueDate = '1 March'",
  "UPDATE checklistEntries SET state = 'skipped'",
  "UPDATE learnings SET itemId = 'missing'",
])('rejects %s', async (sql) => {
  const connection = await createSqlConnection(readFixture('version-1.sqlite'));
  await initializeStorage(connection);

  await expect(connection.execAsync(sql)).rejects.toThrow('constraint failed');
});
