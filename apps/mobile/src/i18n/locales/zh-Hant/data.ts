import type { ChineseMessages } from '../../messages';

export const data: ChineseMessages['data'] = {
  json: {
    title: '匯出備份',
    subtitle: '完整日記，JSON 格式',
  },
  csv: {
    title: '匯出試算表',
    subtitle: 'CSV 格式，可用 Excel 或 Numbers 開啟',
  },
  import: {
    title: '匯入備份',
    subtitle: '與現有日記合併',
  },
  imported: '備份已合併到您的日記。',
  alreadyImported: '這份備份中沒有比現有日記更新的內容。',
  exportFailed: '未能匯出。請檢查手機儲存空間後再試一次。',
  importFailed: '未匯入任何內容',
  importErrors: {
    truncated: '這份備份不完整或已損毀，請重新匯出或下載。',
    foreign:
      '這個檔案不是本 App 儲存的備份。請選擇名稱以「gout-diary」開頭、未經修改的 .json 檔案。',
    csvExport: '這是匯出的試算表，無法匯入。請選擇以 .json 結尾的備份檔。',
    newerVersion: '這份備份來自較新版本的 App，請更新後再試一次。',
    invalidRecord:
      '這份備份的第 {{recordNumber, number}} 筆紀錄含有無效的值，請使用未經修改的備份。',
    oversized: '這個檔案超過 {{maxMegabytes, number}} MB 的上限，請確認是否選對檔案。',
    readFailed: '無法讀取這個檔案，請先儲存到手機再試一次。',
    writeFailed: '紀錄未能儲存。請檢查手機儲存空間後再試一次。',
  },
};
