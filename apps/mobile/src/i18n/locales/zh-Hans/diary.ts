import type { ChineseMessages } from '../../messages';

export const diary: ChineseMessages['diary'] = {
  joints: {
    'left-bigToe': '左脚大脚趾',
    'right-bigToe': '右脚大脚趾',
    'left-foot': '左脚',
    'right-foot': '右脚',
    'left-ankle': '左脚踝',
    'right-ankle': '右脚踝',
    'left-knee': '左膝',
    'right-knee': '右膝',
    'left-hand': '左手',
    'right-hand': '右手',
    'left-wrist': '左手腕',
    'right-wrist': '右手腕',
    'left-elbow': '左肘',
    'right-elbow': '右肘',
  },
  warningSigns: {
    tingle: '刺麻',
    warmth: '局部发热',
    stiffness: '僵硬',
  },
  medications: {
    allopurinol: '别嘌醇',
    febuxostat: '非布司他',
    benzbromarone: '苯溴马隆',
    probenecid: '丙磺舒',
    colchicine: '秋水仙碱',
    nsaid: '消炎止痛药（NSAID）',
    steroid: '糖皮质激素',
  },
  otherMedication: '其他药物',
};
