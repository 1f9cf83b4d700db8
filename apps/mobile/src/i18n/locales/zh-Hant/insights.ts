import type { ChineseMessages } from '../../messages';

export const insights: ChineseMessages['insights'] = {
  factors: {
    alcohol: '飲酒',
    redMeat: '紅肉',
    lowWater: '喝水少',
    category: '{{category}}（高風險）',
  },
  exposures: {
    alcohol: '飲酒',
    redMeat: '吃紅肉',
    lowWater: '單日喝水不到 {{glassCount, number}} 杯',
    category: '食用「{{category}}」中的高風險食物',
  },
  sentence:
    '您的 {{totalFlares, number}} 次發作中，有 {{flaresAfter, number}} 次出現在{{exposure}}後 {{windowHours, number}} 小時內',
  counts: '{{totalFlares, number}} 次中 {{flaresAfter, number}} 次',
  comparison: '發作前出現的比例為 {{flarePercent, number}}%，平時為 {{basePercent, number}}%',
  window: '之前 {{windowHours, number}} 小時內有此紀錄的比例：',
  flares: '發作前',
  ordinaryDays: '平時',
  percent: '{{percent, number}}%',
  strength: {
    strong: '規律明顯',
    inconclusive: '可能是巧合',
  },
  strengthExplanation: {
    strong: '不太可能是巧合，但無法證明因果關係。',
    inconclusive: '目前還無法判斷，請繼續記錄觀察。',
  },
  excludedEpisodes_other: '另有 {{count, number}} 次發作因之前兩天缺少相關紀錄而未計入。',
  progress: {
    title: '從記錄開始找規律',
    message: '沒有發作的日子也請記錄，比較之後才看得出規律。',
    loggedDays: '已記錄 {{loggedDayCount, number}} 天，共需 {{requiredCount, number}} 天',
  },
  tooFewFlares: {
    title: '記錄的發作不到兩次',
    message: '記錄天數已足夠。至少要有兩次發作才能比較，希望您用不到。',
  },
  noPattern: {
    title: '目前沒有發現規律',
    message: '您記錄的各個項目，在發作前都沒有明顯多於平時。結果會隨紀錄更新。',
  },
  offer: {
    title: '看看發作前常出現什麼',
    comparison: '將飲酒、紅肉、喝水和高風險食物與發作比對',
    strength: '區分明顯的規律和可能的巧合',
    report: '將結果整理成 PDF 給醫師看',
    requirement: '需要 {{requiredCount, number}} 天紀錄和兩次發作。免費版的紀錄也會計入。',
  },
};
