import { normalizeText } from '../normalizeText';
import { findIngredientFlags } from './ingredientFlags';

describe.each([
  [
    'addedFructose',
    ['fructose', 'isoglucose', 'fructosa', 'Fruchtzucker', '果葡糖浆', '高果糖糖漿'],
  ],
  ['fructoseRichSweetener', ['agave', 'sucre inverti', 'miel', 'Waldhonig', '蜂蜜', '轉化糖漿']],
  ['alcohol', ['red wine', 'rhum', 'vino blanco', 'Eierlikör', '料酒', '紹興酒']],
  [
    'yeastExtract',
    [
      'autolyzed yeast',
      'extrait de levure',
      'extracto de levadura',
      'Hefeextrakt',
      '酵母抽提物',
      '酵母萃取物',
    ],
  ],
  ['organMeat', ['beef heart', 'gésiers', 'riñones', 'Kalbsleberwurst', '猪肚', '雞肝']],
  ['anchovyOrSardine', ['anchovies', 'anchois', 'boquerones', 'Sardellenpaste', '沙丁鱼', '鯷魚']],
  ['shellfish', ['prawns', 'huîtres', 'mejillones', 'Miesmuscheln', '蚝油', '蝦米']],
  [
    'nucleotideAdditive',
    [
      'E 627',
      'inosinate disodique',
      'guanilato',
      'Dinatriuminosinat',
      '呈味核苷酸二钠',
      '鳥苷酸二鈉',
    ],
  ],
])('%s', (flag, texts) => {
  it.each(texts)('is the only flag of "%s"', (text) => {
    expect(findIngredientFlags(normalizeText(text))).toEqual([flag]);
  });
});

it.each([
  'wine vinegar',
  "vinaigre d'alcool",
  'vinagre de Jerez',
  'Branntweinessig',
  'root beer',
  'ginger ale',
  'levure de bière',
  'rum flavouring',
  'Bourbon vanilla',
  'Schwein',
  'gibier',
  '酒石酸',
  'oligofructose',
  '低聚果糖',
  'Honigmelone',
  'red kidney beans',
  '牛肝菌',
  'oyster mushrooms',
  'pleurotes en huître',
  'semoule',
])('finds no flag in "%s"', (text) => {
  expect(findIngredientFlags(normalizeText(text))).toEqual([]);
});
