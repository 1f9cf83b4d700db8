import type { Messages } from '../../messages';

export const diary: Messages['diary'] = {
  joints: {
    'left-bigToe': 'Dedo gordo del pie izquierdo',
    'right-bigToe': 'Dedo gordo del pie derecho',
    'left-foot': 'Pie izquierdo',
    'right-foot': 'Pie derecho',
    'left-ankle': 'Tobillo izquierdo',
    'right-ankle': 'Tobillo derecho',
    'left-knee': 'Rodilla izquierda',
    'right-knee': 'Rodilla derecha',
    'left-hand': 'Mano izquierda',
    'right-hand': 'Mano derecha',
    'left-wrist': 'Muñeca izquierda',
    'right-wrist': 'Muñeca derecha',
    'left-elbow': 'Codo izquierdo',
    'right-elbow': 'Codo derecho',
  },
  warningSigns: {
    tingle: 'Hormigueo',
    warmth: 'Calor',
    stiffness: 'Rigidez',
  },
  medications: {
    allopurinol: 'Alopurinol',
    febuxostat: 'Febuxostat',
    benzbromarone: 'Benzbromarona',
    probenecid: 'Probenecid',
    colchicine: 'Colchicina',
    nsaid: 'Antiinflamatorio (AINE)',
    steroid: 'Corticoide',
  },
  otherMedication: 'Otro medicamento',
};
