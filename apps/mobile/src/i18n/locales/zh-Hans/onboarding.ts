import type { ChineseMessages } from '../../messages';

export const onboarding: ChineseMessages['onboarding'] = {
  tagline: '了解盘中食物，留意发作前的规律。',
  features: {
    check: '依据已发表的嘌呤数据查询食物',
    log: '轻点几下，记录日常与发作',
    labs: '追踪尿酸，离线也能用',
  },
  accept: '我已了解',
};
