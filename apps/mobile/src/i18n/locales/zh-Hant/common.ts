import type { ChineseMessages } from '../../messages';

export const common: ChineseMessages['common'] = {
  appName: '痛風飲食紀錄',
  tabs: {
    Check: '查詢',
    Log: '日記',
    Insights: '分析',
    Labs: '檢驗',
    Settings: '設定',
  },
  save: '儲存',
  cancel: '取消',
  close: '關閉',
  back: '返回',
  delete: '刪除',
  edit: '編輯',
  undo: '復原',
  ok: '好',
  retry: '重試',
  loading: '正在載入日記…',
  increase: '增加：{{label}}',
  decrease: '減少：{{label}}',
  listSeparator: '、',
  source: '來源：{{citation}}',
  notMedicalAdvice: '僅供衛教參考，並非醫療建議。',
  discardPrompt: {
    title: '要捨棄變更嗎？',
    keep: '繼續編輯',
    discard: '捨棄',
  },
  amountErrors: {
    notANumber: '請輸入大於 0 的數字。',
    ambiguousSeparator: '請勿使用千分位符號，小數最多兩位。',
    tooLarge: '最多可輸入 {{max, number}}。',
  },
  writeFailed: '這項變更未能儲存。請檢查手機儲存空間後再試一次。',
  unreadableDiary: {
    title: '無法開啟您的日記',
    message:
      '檔案仍在這支手機上，未被更動，您可以繼續查詢食物。請重試，或建立新日記，再從匯出檔或帳號還原。',
    startNew: '建立新日記',
    startNewMessage: '新日記是空白的。無法讀取的檔案會保留在這支手機上。',
  },
  crash: {
    title: '發生問題',
    message: '您儲存的內容都還在這支手機上。',
  },
};
