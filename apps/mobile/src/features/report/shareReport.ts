import type { Documents } from '../../services/documents';
import type { DiaryView } from '../../state/diary/DiaryView';
import { getPaperSize } from './paperSize';
import { renderReport, type ReportOptions } from './renderReport';

/** Prints the PDF and opens the share sheet. `view` must be fully loaded. */
export async function shareReport(
  documents: Documents,
  view: DiaryView,
  options: ReportOptions,
): Promise<void> {
  const diary = {
    dayLogs: view.listDayLogs(),
    foodEntries: view.listFoodEntries(),
    labResults: view.listLabResults(),
    medications: view.listMedications(),
    profile: view.getProfile(),
  };
  const uri = await documents.writePdfFile(
    `gout-report-${options.period.endDate}.pdf`,
    renderReport(diary, options),
    getPaperSize(options.regionCode),
  );
  await documents.shareFile(uri, 'application/pdf');
}
