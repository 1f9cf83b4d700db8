import type { ChineseMessages } from '../../messages';

export const settings: ChineseMessages['settings'] = {
  title: '設定',
  language: '語言',
  theme: '外觀',
  themes: {
    system: '跟隨系統',
    light: '淺色',
    dark: '深色',
  },
  servingUnits: '份量單位',
  unitSystems: {
    metric: '公克',
    us: '盎司',
  },
  labUnit: '尿酸單位',
  about: '關於',
  sources: '來源與授權',
  purineTables: '普林資料表',
  healthSources: '健康資訊',
  otherData: '其他資料',
  credits: {
    portions: '份量與食譜：USDA FNDDS 和 SR26、US EPA FCID、HowToCook。',
    barcodes: '條碼：© Open Food Facts 貢獻者，採用開放資料庫授權（ODbL）。',
    recognition: '照片辨識：Google AIY food_V1 和 Tesseract，皆採用 Apache 2.0 授權。',
    translations: '食物名稱和翻譯由語言模型撰寫。本 App 未經臨床醫師審閱。',
  },
  disclaimer: {
    title: '免責聲明',
    education: '本 App 僅供衛教參考，並非醫療器材，不能診斷、治療、治癒或預防任何疾病。',
    treatment: '飲食不能取代治療或醫師的建議。',
  },
  data: '您的資料',
};
