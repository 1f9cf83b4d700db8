export interface EvidenceSource {
  citation: string;
  url?: string;
}

const CHINESE_DIETARY_GUIDELINE: EvidenceSource = {
  citation: 'National Health Commission of China, 成人高尿酸血症与痛风食养指南 (2024)',
};

/** The published source of each health statement in the app. */
export const EVIDENCE_SOURCES = {
  alcohol: { citation: 'Neogi 2014', url: 'https://www.ncbi.nlm.nih.gov/pubmed/24440541' },
  animalPurines: { citation: 'Zhang 2012', url: 'https://ard.bmj.com/content/71/9/1448.short' },
  dailyReference: {
    citation: 'Kaneko 2014',
    url: 'https://www.jstage.jst.go.jp/article/bpb/37/5/37_b13-00967/_html',
  },
  cherries: { citation: 'Zhang 2012', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC3510330/' },
  coffee: CHINESE_DIETARY_GUIDELINE,
  lowFatDairy: CHINESE_DIETARY_GUIDELINE,
  vitaminC: { citation: 'Medscape', url: 'https://www.medscape.com/viewarticle/804343' },
  urateTarget: { citation: 'ACR 2020', url: 'https://www.ncbi.nlm.nih.gov/pubmed/32391934' },
  urateDuringFlare: {
    citation: 'NICE NG219',
    url: 'https://www.nice.org.uk/guidance/ng219/chapter/Recommendations',
  },
  feverWithFlare: { citation: 'NHS', url: 'https://www.nhs.uk/conditions/gout/' },
  allopurinolRash: {
    citation: 'HSA Singapore',
    url: 'https://www.hsa.gov.sg/consumer-safety/articles/safe-use-of-allopurinol',
  },
} satisfies Record<string, EvidenceSource>;
