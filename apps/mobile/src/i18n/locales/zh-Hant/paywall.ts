import type { ChineseMessages } from '../../messages';

export const paywall: ChineseMessages['paywall'] = {
  title: '進階版',
  intro: '查詢食物永遠免費。進階版另有：',
  features: {
    scan: '拍照辨識餐點與成分表',
    insights: '分析可能的誘因',
    report: '給醫師看的 PDF 報告',
    history: '30 天以前的歷史紀錄',
    sync: '跨裝置同步',
  },
  insightsRequirement: '需要記錄滿 14 天且有兩次發作。',
  plan: '方案',
  plans: {
    premium_monthly: '月繳',
    premium_yearly: '年繳',
  },
  prices: {
    premium_monthly: '每月 {{price}}',
    premium_yearly: '每年 {{price}}',
  },
  subscribe: '訂閱：{{price}}',
  loadingPrices: '正在載入價格…',
  storeUnavailable: '無法連上商店。請檢查網路後再試一次。',
  disclosure:
    '費用將由您的 {{store}} 帳號支付。除非在到期前至少 24 小時取消，訂閱將以相同週期與價格自動續訂。您可隨時在 {{store}} 的訂閱設定中取消。',
  restore: '回復購買項目',
  signIn: '已經訂閱？請登入',
  terms: '使用條款',
  privacy: '隱私權政策',
  linkFailed: '無法開啟頁面。',
  active: '進階版已啟用。',
  manage: '管理訂閱',
  continue: '繼續',
  outcomes: {
    failed: '購買未完成。請再試一次；若已付款，請回復購買項目。',
    pending: '付款處理中。商店確認後即可使用進階版。',
    unverified: '暫時無法確認購買。請勿重複購買，App 每次開啟時都會重新確認。',
    nothingToRestore: '此商店帳號沒有有效的訂閱。',
    restoreFailed: '無法回復購買項目。請檢查網路後再試一次。',
  },
};
