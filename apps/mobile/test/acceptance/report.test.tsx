import { screen } from '@testing-library/react-native';
import { MESSAGES } from '../../src/i18n/createI18n';
import { TODAY } from '../createTestServices';
import { renderApp } from '../renderApp';
import { openTab, pressButton, pressControl } from '../userActions';

it('acceptance check 10: Chinese report', async () => {
  const { common, labs, report } = MESSAGES['zh-Hans'];
  const diary = { dayLogs: [{ date: TODAY }] };
  const { documents } = await renderApp({ isPremium: true, languageTag: 'zh-Hans-CN', diary });
  await openTab(common.tabs.Labs);
  await pressButton(labs.report);
  await screen.findByText(report.period);
  await pressControl('radio', '3 个月');
  await pressButton('分享 PDF');

  expect(documents.sharedFiles).toMatchObject([{ mimeType: 'application/pdf', paperSize: 'a4' }]);
  const [{ text }] = documents.sharedFiles;
  expect(text).toContain('<html lang="zh-Hans">');
  expect(text).toContain('痛风报告');
  expect(text).toContain('2025年12月21日 – 2026年3月20日');
});
