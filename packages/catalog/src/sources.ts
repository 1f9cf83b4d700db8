import type { Source, SourceId } from './food';

export const SOURCES: Record<SourceId, Source> = {
  'usda-2025': {
    id: 'usda-2025',
    shortName: 'USDA 2025',
    citation: 'USDA and ODS-NIH Database for the Purine Content of Foods, Release 2.0 (2025)',
    year: 2025,
  },
  'usda-2023': {
    id: 'usda-2023',
    shortName: 'USDA 2023',
    citation: 'USDA and ODS-NIH Database for the Purine Content of Foods, Release 1.0 (2023)',
    year: 2023,
  },
  'kaneko-2014': {
    id: 'kaneko-2014',
    shortName: 'Kaneko 2014',
    citation:
      'Kaneko K, Aoyagi Y, Fukuuchi T, Inazawa K, Yamaoka N. Biol Pharm Bull 2014;37(5):709–721',
    year: 2014,
  },
  'nhc-2024': {
    id: 'nhc-2024',
    shortName: 'NHC 2024',
    citation:
      'National Health Commission of China, 成人高尿酸血症与痛风食养指南（2024年版）, Table 1-2',
    year: 2024,
  },
  'cfct-2019': {
    id: 'cfct-2019',
    shortName: 'CFCT 2019',
    citation: 'China Food Composition Tables, Standard Edition, 6th ed., vol. 2 (2019)',
    year: 2019,
  },
};
