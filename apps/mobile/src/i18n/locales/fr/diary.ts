import type { Messages } from '../../messages';

export const diary: Messages['diary'] = {
  joints: {
    'left-bigToe': 'Gros orteil gauche',
    'right-bigToe': 'Gros orteil droit',
    'left-foot': 'Pied gauche',
    'right-foot': 'Pied droit',
    'left-ankle': 'Cheville gauche',
    'right-ankle': 'Cheville droite',
    'left-knee': 'Genou gauche',
    'right-knee': 'Genou droit',
    'left-hand': 'Main gauche',
    'right-hand': 'Main droite',
    'left-wrist': 'Poignet gauche',
    'right-wrist': 'Poignet droit',
    'left-elbow': 'Coude gauche',
    'right-elbow': 'Coude droit',
  },
  warningSigns: {
    tingle: 'Picotements',
    warmth: 'Chaleur',
    stiffness: 'Raideur',
  },
  medications: {
    allopurinol: 'Allopurinol',
    febuxostat: 'Fébuxostat',
    benzbromarone: 'Benzbromarone',
    probenecid: 'Probénécide',
    colchicine: 'Colchicine',
    nsaid: 'Anti-inflammatoire (AINS)',
    steroid: 'Corticoïde',
  },
  otherMedication: 'Autre médicament',
};
