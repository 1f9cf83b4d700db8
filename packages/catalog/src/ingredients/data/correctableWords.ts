/** Frequent or decisive normalized words. An unknown word within one edit of one is read as it. */
export const CORRECTABLE_WORDS = `
  fructose fruktose fructosa glucose glukose extract extrait extracto hefeextrakt levure levadura
  inosinate guanylate inosinato guanilato ribonucleotides anchovy anchovies anchois anchoas sardellen
  sardines sardinas shrimp prawns crevettes garnelen mussels alcohol alcool alkohol invertzuckersirup
  chicken poulet schweinefleisch rindfleisch barley gerstenmalz houblon hopfen
  water wasser sugar sucre azucar zucker syrup sirop jarabe flour farine harina wheat weizenmehl
  butter beurre huile aceite vegetable sunflower tournesol chocolate tomatoes potatoes starch amidon
`;
