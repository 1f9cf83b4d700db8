import type { PageTexts } from './en';

export const zhHans: PageTexts = {
  languageName: '简体中文',
  languageLabel: '语言',
  contact: '联系我们',
  privacy: {
    title: '隐私政策',
    sections: {
      device: {
        heading: '日记保存在您的手机上',
        body: '无需账户即可查询食物和写日记。日记保存在您的手机上；如果您使用手机备份，也会包含在备份中。',
      },
      account: {
        heading: '如果您开启同步',
        body: '我们会保存您的电子邮箱或 Apple 登录标识。经您同意后，我们还会保存您的日记，包括发作、用药、饮食和化验结果。这些属于健康数据，仅用于在您的设备之间同步，未采用端到端加密。',
      },
      purchases: {
        heading: '购买',
        body: '付款由 Apple 或 Google 处理。我们保存购买标识、订阅方案及到期日，并向商店核实。我们不会看到您的银行卡信息。',
      },
      photos: {
        heading: '照片',
        body: '您扫描的照片会发送到我们的服务器，分析后即丢弃。我们不保存照片，也不用于训练模型。条形码由 Google ML Kit 在手机上识别，它会向 Google 发送设备信息、使用诊断数据和安装标识符。',
      },
      logs: {
        heading: '安全日志',
        body: '日志记录请求以及账户的创建和删除，不含电子邮箱、照片或日记内容。我们使用您的 IP 地址来防止滥用。',
      },
      sharing: {
        heading: '数据共享',
        body: '我们不展示广告，不跟踪您，也不出售您的数据。托管和邮件服务商仅为运行本服务而处理数据。',
      },
      retention: {
        heading: '保存期限',
        body: '我们会保存您的数据，直到您将其删除。删除立即生效。备份中的副本保留至备份到期；如果恢复备份，会再次删除。购买记录会保留，但不再与已删除的账户关联。',
      },
      rights: {
        heading: '您的选择',
        body: '您可以在“设置”中导出或删除数据，或删除账户。退出登录即可停止同步。您可以随时撤回同意，也可以向数据保护主管部门投诉。',
      },
    },
  },
  terms: {
    title: '使用条款',
    sections: {
      education: {
        heading: '仅供科普参考',
        body: '本应用不提供医疗建议、诊断或治疗。调整饮食或用药前，请咨询医生。关节发热肿胀并伴有发烧或寒战时，请立即就医。',
      },
      accuracy: {
        heading: '结果仅为估算',
        body: '嘌呤数值来自公开发表的数据表，实际食物会有差异。扫描可能出错，不得用于检查过敏原。诱因规律不能证明因果关系。',
      },
      subscription: {
        heading: '高级版',
        body: '高级版为按月或按年订阅，由 App Store 或 Google Play 按购买前显示的价格收费。除非您在当期结束至少 24 小时前在商店账户中取消，否则会自动续订。退款由商店处理。高级版到期后，您的日记仍会保留。',
      },
      account: {
        heading: '您的账户和数据',
        body: '日记归您所有。请勿泄露登录验证码。请勿使服务超负荷，或尝试访问他人的数据。每日扫描次数有上限。',
      },
      liability: {
        heading: '可用性与责任',
        body: '同步和扫描有时可能无法使用。在法律允许的范围内，本应用按现状提供。您作为消费者的法定权利不受影响。',
      },
    },
  },
  deleteAccount: {
    title: '删除账户',
    introduction:
      '此操作会从我们的服务器永久删除您的账户和已同步的日记。手机上的日记会保留，直到您在“设置”中选择“删除所有数据”。',
    subscriptionNotice: '删除账户不会取消订阅。请在 App Store 或 Google Play 中取消。',
    appleNotice: '如果您通过 Apple 登录，请在应用的“设置 → 账户”中删除账户。',
    emailLabel: '电子邮箱',
    sendCode: '发送验证码',
    codeSent: '我们已将 8 位验证码发送至：',
    codeLabel: '验证码',
    confirm: '永久删除我的账户',
    restart: '重新获取验证码',
    deleted: '您的账户和已同步的日记已删除。',
    noAccount: '没有使用此电子邮箱的账户。',
    errors: {
      invalidEmail: '请检查电子邮箱。',
      invalidCode: '验证码错误或已过期。请检查，或重新获取。',
      rateLimited: '尝试次数过多，请稍后再试。',
      unavailable: '操作未成功，请几分钟后再试。',
    },
  },
};
