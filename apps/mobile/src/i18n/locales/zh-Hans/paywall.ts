import type { ChineseMessages } from '../../messages';

export const paywall: ChineseMessages['paywall'] = {
  title: '高级版',
  intro: '查询食物始终免费。高级版另有：',
  features: {
    scan: '拍照识别菜肴和配料表',
    insights: '分析可能的诱因',
    report: '给医生看的 PDF 报告',
    history: '30 天以前的历史记录',
    sync: '多设备同步',
  },
  insightsRequirement: '需要记录满 14 天并有两次发作。',
  plan: '方案',
  plans: {
    premium_monthly: '按月订阅',
    premium_yearly: '按年订阅',
  },
  prices: {
    premium_monthly: '每月 {{price}}',
    premium_yearly: '每年 {{price}}',
  },
  subscribe: '订阅：{{price}}',
  loadingPrices: '正在加载价格…',
  storeUnavailable: '无法连接应用商店。请检查网络后重试。',
  disclosure:
    '费用将从您的 {{store}} 账户扣除。除非在到期前至少 24 小时取消，订阅将按相同周期和价格自动续订。您可随时在 {{store}} 的订阅设置中取消。',
  restore: '恢复购买',
  signIn: '已订阅？请登录',
  terms: '使用条款',
  privacy: '隐私政策',
  linkFailed: '无法打开页面。',
  active: '高级版已开通。',
  manage: '管理订阅',
  continue: '继续',
  outcomes: {
    failed: '购买未完成。请重试；如已付款，请恢复购买。',
    pending: '付款处理中。应用商店确认后即可使用高级版。',
    unverified: '暂时无法确认购买。请勿重复购买，应用每次打开时都会重新确认。',
    nothingToRestore: '此商店账户没有有效的订阅。',
    restoreFailed: '无法恢复购买。请检查网络后重试。',
  },
};
