import { buildDayLog, buildFlareLog } from '@gout/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { TODAY } from '../../../test/createTestServices';
import { renderApp, restartApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../../../test/userActions';

async function openReport() {
  await openTab('Insights');
  await pressButton('Report for your doctor');
  await screen.findByText('Period');
}

function renderPremiumApp({ dayLogs = [buildDayLog(TODAY)] } = {}) {
  return renderApp({ isPremium: true, diary: { dayLogs } });
}

it('remembers the period, language and name after a restart', async () => {
  const services = await renderPremiumApp();
  await openReport();
  await pressControl('radio', '12 months');
  await pressControl('radio', 'Deutsch');
  await enterText('Your name (optional)', 'Test Patient');
  await restartApp(services);
  await openReport();
  await pressButton('Share PDF');

  const [{ text }] = services.documents.sharedFiles;
  expect(text).toContain('21. März 2025 – 20. März 2026');
  expect(text).toContain('Test Patient');
});

it('includes a flare from the history that loads after launch', async () => {
  const { documents } = await renderPremiumApp({ dayLogs: [buildFlareLog('2025-10-05')] });
  await openReport();
  await pressButton('Share PDF');
  expect(documents.sharedFiles[0].text).toContain('5 Oct 2025');
});

it('refuses a period without logged days', async () => {
  await renderPremiumApp({ dayLogs: [buildDayLog('2025-12-20')] });
  await openReport();
  await pressControl('radio', '3 months');
  expect(screen.getByText(/^No days are logged in this period/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
});

async function shareWithPrintFailure() {
  const { documents } = await renderPremiumApp();
  jest.spyOn(documents, 'writePdfFile').mockRejectedValueOnce(new Error('disk full'));
  await openReport();
  await pressButton('Share PDF');
  return documents;
}

it('reports a failed print', async () => {
  await shareWithPrintFailure();
  expect(screen.getByText(/^The PDF could not be shared/)).toBeOnTheScreen();
});

it('allows a retry after a failed print', async () => {
  const documents = await shareWithPrintFailure();
  await pressButton('Share PDF');
  expect(documents.sharedFiles).toHaveLength(1);
});
