import type { ChineseMessages } from '../../messages';

export const onboarding: ChineseMessages['onboarding'] = {
  tagline: '了解盤中食物，留意發作前的規律。',
  features: {
    check: '依據已發表的普林資料查詢食物',
    log: '點幾下就能記錄日常與發作',
    labs: '追蹤尿酸，離線也能用',
  },
  accept: '我了解了',
};
