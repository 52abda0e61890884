import { MemoryDatabases } from '../../tests/support/memoryStorage';
import { openDatabase } from './database';
import { listFiles } from './fileQueries';
import { MIGRATIONS } from './migrations';

const VERSION_1_ROWS = [
  `INSERT INTO files (id, type, context, title, parties, language, location_enabled, created_at, acknowledgements,
    is_baseline_prefetched, is_seal_mismatched, change_count, pulled_change_count)
    VALUES ('file', 'home', 'move_in', 'Flat 3B', '[]', 'en', 0, '2027-01-10T10:12:44.000+01:00', '[]', 0, 0, 2, 0)`,
  `INSERT INTO items (file_id, id, zone, label, "order", is_extra) VALUES ('file', 'item', 'Hall', 'Door', 1000, 0)`,
  `INSERT INTO photos (id, file_id, item_id, sha256, size_bytes, captured_at, upload_state, is_upload_started,
    original_path, has_thumbnail)
    VALUES ('photo', 'file', 'item', 'hash', 1, '2027-01-10T10:13:00.000+01:00', 'queued', 0, 'originals/photo.jpg', 1)`,
];

it('keeps the queued photo of a version 1 database', async () => {
  const connection = await new MemoryDatabases().open('account.db');
  for (const statement of [...MIGRATIONS.slice(0, 1).flat(), 'PRAGMA user_version = 1', ...VERSION_1_ROWS]) {
    await connection.execute(statement, []);
  }

  const database = await openDatabase(connection);

  expect(await connection.execute('PRAGMA user_version', [])).toEqual([[MIGRATIONS.length]]);
  expect(await database.read(listFiles)).toMatchObject([{ title: 'Flat 3B', photoCount: 1, status: 'uploading' }]);
});
