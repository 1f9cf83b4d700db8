import { screen, waitFor } from '@testing-library/react-native';
import { TODAY } from '../../../test/createTestServices';
import { buildPickedFile, exportText, openTestDiary } from '../../../test/diaryTransfer';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

async function runTransferAction(name) {
  await openTab('Settings');
  await pressButton(name);
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
}

it('shares a dated backup for a free user', async () => {
  const { documents } = await renderApp();
  await runTransferAction(/^Export a backup/);
  expect(documents.sharedFiles).toMatchObject([
    { fileName: `gout-diary-${TODAY}.json`, mimeType: 'application/json' },
  ]);
});

it('reports a failed export', async () => {
  const { documents } = await renderApp();
  documents.writeTextFile = () => Promise.reject(new Error('disk full'));
  await runTransferAction(/^Export a spreadsheet/);
  expect(screen.getByText(/^The export could not be shared/)).toBeOnTheScreen();
});

it('confirms an import', async () => {
  const text = await exportText(openTestDiary({ diary: { dayLogs: [{ date: TODAY }] } }), 'json');
  const { documents } = await renderApp();
  documents.fileToPick = buildPickedFile(text);
  await runTransferAction(/^Import a backup/);
  expect(screen.getByText('The backup is now part of your diary.')).toBeOnTheScreen();
});

it('states the limit when a file is oversized', async () => {
  const { documents } = await renderApp();
  documents.fileToPick = { ...buildPickedFile(''), sizeBytes: 1e9 };
  await runTransferAction(/^Import a backup/);
  expect(screen.getByText(/larger than the limit of 60 MB/)).toBeOnTheScreen();
});
