import type { ChineseMessages } from '../../messages';

export const common: ChineseMessages['common'] = {
  appName: '痛风饮食记录',
  tabs: {
    Check: '查询',
    Log: '日记',
    Insights: '分析',
    Labs: '化验',
    Settings: '设置',
  },
  save: '保存',
  cancel: '取消',
  close: '关闭',
  back: '返回',
  delete: '删除',
  edit: '编辑',
  undo: '撤销',
  ok: '好',
  retry: '重试',
  loading: '正在加载日记…',
  increase: '增加：{{label}}',
  decrease: '减少：{{label}}',
  listSeparator: '、',
  source: '来源：{{citation}}',
  notMedicalAdvice: '仅供科普参考，不构成医疗建议。',
  discardPrompt: {
    title: '放弃所做的修改？',
    keep: '继续编辑',
    discard: '放弃',
  },
  amountErrors: {
    notANumber: '请输入大于 0 的数字。',
    ambiguousSeparator: '请勿使用千位分隔符，小数最多两位。',
    tooLarge: '最多可输入 {{max, number}}。',
  },
  writeFailed: '此修改未能保存。请检查手机存储空间后重试。',
  unreadableDiary: {
    title: '无法打开您的日记',
    message:
      '文件仍在这部手机上，未被改动，您可以继续查询食物。请重试，或新建日记，再从导出文件或账户恢复。',
    startNew: '新建日记',
    startNewMessage: '新日记是空白的。无法读取的文件会保留在这部手机上。',
  },
  crash: {
    title: '出了点问题',
    message: '您保存的内容都还在这部手机上。',
  },
};
