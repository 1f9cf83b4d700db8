import type { Messages } from '../../messages';

export const diary: Messages['diary'] = {
  joints: {
    'left-bigToe': 'Linker großer Zeh',
    'right-bigToe': 'Rechter großer Zeh',
    'left-foot': 'Linker Fuß',
    'right-foot': 'Rechter Fuß',
    'left-ankle': 'Linker Knöchel',
    'right-ankle': 'Rechter Knöchel',
    'left-knee': 'Linkes Knie',
    'right-knee': 'Rechtes Knie',
    'left-hand': 'Linke Hand',
    'right-hand': 'Rechte Hand',
    'left-wrist': 'Linkes Handgelenk',
    'right-wrist': 'Rechtes Handgelenk',
    'left-elbow': 'Linker Ellbogen',
    'right-elbow': 'Rechter Ellbogen',
  },
  warningSigns: {
    tingle: 'Kribbeln',
    warmth: 'Wärme',
    stiffness: 'Steifheit',
  },
  medications: {
    allopurinol: 'Allopurinol',
    febuxostat: 'Febuxostat',
    benzbromarone: 'Benzbromaron',
    probenecid: 'Probenecid',
    colchicine: 'Colchicin',
    nsaid: 'Schmerzmittel (NSAR)',
    steroid: 'Kortison',
  },
  otherMedication: 'Anderes Medikament',
};
