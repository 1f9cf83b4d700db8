import type { ChineseMessages } from '../../messages';

export const insights: ChineseMessages['insights'] = {
  factors: {
    alcohol: '饮酒',
    redMeat: '红肉',
    lowWater: '饮水少',
    category: '{{category}}（高风险）',
  },
  exposures: {
    alcohol: '饮酒',
    redMeat: '吃红肉',
    lowWater: '单日饮水不足 {{glassCount, number}} 杯',
    category: '食用“{{category}}”中的高风险食物',
  },
  sentence:
    '您的 {{totalFlares, number}} 次发作中，有 {{flaresAfter, number}} 次出现在{{exposure}}后 {{windowHours, number}} 小时内',
  counts: '{{totalFlares, number}} 次中 {{flaresAfter, number}} 次',
  comparison: '发作前出现的比例为 {{flarePercent, number}}%，平时为 {{basePercent, number}}%',
  window: '之前 {{windowHours, number}} 小时内有此记录的比例：',
  flares: '发作前',
  ordinaryDays: '平时',
  percent: '{{percent, number}}%',
  strength: {
    strong: '规律明显',
    inconclusive: '可能是巧合',
  },
  strengthExplanation: {
    strong: '不太可能是巧合，但不能证明因果关系。',
    inconclusive: '目前还无法判断，请继续记录观察。',
  },
  excludedEpisodes_other: '另有 {{count, number}} 次发作因之前两天缺少相关记录而未计入。',
  progress: {
    title: '从记录开始找规律',
    message: '没有发作的日子也请记录，对比之下才能看出规律。',
    loggedDays: '已记录 {{loggedDayCount, number}} 天，共需 {{requiredCount, number}} 天',
  },
  tooFewFlares: {
    title: '记录的发作不足两次',
    message: '记录天数已足够。至少有两次发作才能比较，希望您用不上。',
  },
  noPattern: {
    title: '暂未发现规律',
    message: '您记录的各项内容，在发作前都没有明显多于平时。结果会随记录更新。',
  },
  offer: {
    title: '看看发作前常出现什么',
    comparison: '将饮酒、红肉、饮水和高风险食物与发作对比',
    strength: '区分明显的规律和可能的巧合',
    report: '将结果整理成 PDF 给医生看',
    requirement: '需要 {{requiredCount, number}} 天记录和两次发作。免费版的记录也会计入。',
  },
};
