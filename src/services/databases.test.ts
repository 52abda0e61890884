import { unfinalizedStatements } from '../../tests/support/native/sqlite';

import { databases } from './databases';

async function openDatabaseWithTable() {
  const connection = await databases.open('account.db');
  await connection.execute('CREATE TABLE photo (id TEXT PRIMARY KEY, size INTEGER)', []);
  return connection;
}

it('returns each row as an array, also if column names repeat', async () => {
  const connection = await openDatabaseWithTable();
  await connection.execute('INSERT INTO photo VALUES (?, ?), (?, ?)', ['a', 1, 'b', null]);

  expect(await connection.execute('SELECT id, size, id FROM photo', [])).toEqual([
    ['a', 1, 'a'],
    ['b', null, 'b'],
  ]);
});

it('runs a write once', async () => {
  const connection = await openDatabaseWithTable();
  await connection.execute("INSERT INTO photo VALUES ('a', 1)", []);

  await connection.execute('UPDATE photo SET size = size + 1', []);

  expect(await connection.execute('SELECT size FROM photo', [])).toEqual([[2]]);
});

it('finalizes a statement that fails', async () => {
  const connection = await openDatabaseWithTable();

  await expect(connection.execute("INSERT INTO photo VALUES ('a', 1), ('a', 2)", [])).rejects.toThrow('UNIQUE');

  expect(unfinalizedStatements.size).toBe(0);
});

it('deletes a closed database', async () => {
  await (await openDatabaseWithTable()).close();

  await databases.delete('account.db');

  const connection = await databases.open('account.db');
  expect(await connection.execute('SELECT name FROM sqlite_master', [])).toEqual([]);
});
