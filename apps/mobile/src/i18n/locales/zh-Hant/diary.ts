import type { ChineseMessages } from '../../messages';

export const diary: ChineseMessages['diary'] = {
  joints: {
    'left-bigToe': '左腳大腳趾',
    'right-bigToe': '右腳大腳趾',
    'left-foot': '左腳',
    'right-foot': '右腳',
    'left-ankle': '左腳踝',
    'right-ankle': '右腳踝',
    'left-knee': '左膝',
    'right-knee': '右膝',
    'left-hand': '左手',
    'right-hand': '右手',
    'left-wrist': '左手腕',
    'right-wrist': '右手腕',
    'left-elbow': '左手肘',
    'right-elbow': '右手肘',
  },
  warningSigns: {
    tingle: '刺麻',
    warmth: '局部發熱',
    stiffness: '僵硬',
  },
  medications: {
    allopurinol: '別嘌醇 Allopurinol',
    febuxostat: '非布司他 Febuxostat',
    benzbromarone: '苯溴馬隆 Benzbromarone',
    probenecid: '丙磺舒 Probenecid',
    colchicine: '秋水仙素',
    nsaid: '消炎止痛藥（NSAID）',
    steroid: '類固醇',
  },
  otherMedication: '其他藥物',
};
