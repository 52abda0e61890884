import { Image } from 'expo-image';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import type { FileDetail } from '@/api/generated/types.gen';
import * as fileQueries from '@/db/fileQueries';
import { photos } from '@/db/schema';
import { insertSnapshot } from '@/db/snapshot';

import { findButton, findHeading, pressButton } from '../support/queries';
import { renderApp, renderFileDetail } from '../support/renderApp';
import { buildDraft } from '../support/snapshots';
import type { RunningPhone } from '../support/workspaces';

/** In Jest, a list is as high as 40 of its rows, and it mounts a few more beyond its edge. */
const MAX_MOUNTED_ROW_COUNT = 50;

/** The phone goes offline, because the server does not have these files. */
async function storeFiles({ phone, workspace }: RunningPhone, files: FileDetail[]): Promise<void> {
  phone.setOffline(true);
  await workspace.database.write(async (sql) => {
    for (const file of files) await insertSnapshot(sql, file);
    await sql.update(photos).set({ hasThumbnail: true });
  });
}

function renderFiles(files: FileDetail[]) {
  return renderApp((running) => storeFiles(running, files).then(() => '/'));
}

async function renderDraft(photoCount: number): Promise<void> {
  const file = buildDraft({ photoCount });
  await renderFileDetail((running) => storeFiles(running, [file]).then(() => file));
  await screen.findAllByLabelText(/Upload verified$/);
}

async function renameFileInFrontOfFiles() {
  const file = buildDraft({ photoCount: 0 });
  const { workspace } = await renderFiles([file]);
  await pressButton(/^Flat 1,/);
  await findButton('Take the first photo');
  const listFiles = jest.spyOn(fileQueries, 'listFiles');
  await workspace.edits.updateFile(file.id, { title: 'Studio' });
  await findHeading('Studio');
  return { listFiles };
}

afterEach(() => jest.restoreAllMocks());

describe('Files', () => {
  it('mounts only the visible cards of 500', async () => {
    await renderFiles(Array.from({ length: 500 }, () => buildDraft({ photoCount: 0 })));

    expect((await screen.findAllByLabelText(/^Flat 1,/)).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('does not read its list while another screen covers it', async () => {
    const { listFiles } = await renameFileInFrontOfFiles();

    expect(listFiles).not.toHaveBeenCalled();
  });

  it('shows a change that was made while another screen covered it', async () => {
    await renameFileInFrontOfFiles();

    act(() => router.back());

    expect(await findButton(/^Studio,/)).toBeOnTheScreen();
  });
});

describe('File detail', () => {
  it('mounts only the visible rows of 1,000 photos', async () => {
    await renderDraft(1000);

    expect(screen.getAllByLabelText(/Upload verified$/).length).toBeLessThan(3 * MAX_MOUNTED_ROW_COUNT);
  });

  it('shows thumbnails only', async () => {
    await renderDraft(2);

    const uris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
    expect(uris).toEqual([expect.stringMatching(/-thumbnail\.jpg$/), expect.stringMatching(/-thumbnail\.jpg$/)]);
  });
});
