import type { ChineseMessages } from '../../messages';

export const settings: ChineseMessages['settings'] = {
  title: '设置',
  language: '语言',
  theme: '主题',
  themes: {
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  servingUnits: '分量单位',
  unitSystems: {
    metric: '克',
    us: '盎司',
  },
  labUnit: '尿酸单位',
  about: '关于',
  sources: '来源与许可',
  purineTables: '嘌呤数据表',
  healthSources: '健康信息',
  otherData: '其他数据',
  credits: {
    portions: '分量与食谱：USDA FNDDS 和 SR26、US EPA FCID、HowToCook。',
    barcodes: '条形码：© Open Food Facts 贡献者，采用开放数据库许可（ODbL）。',
    recognition: '照片识别：Google AIY food_V1 和 Tesseract，均采用 Apache 2.0 许可。',
    translations: '食物名称和译文由语言模型撰写。本应用未经临床医生审核。',
  },
  disclaimer: {
    title: '免责声明',
    education: '本应用仅供科普参考，不是医疗器械，不能诊断、治疗、治愈或预防任何疾病。',
    treatment: '饮食不能代替治疗或医生的建议。',
  },
  data: '您的数据',
};
