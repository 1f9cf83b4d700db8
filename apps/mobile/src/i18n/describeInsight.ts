import {
  isCategoryFactor,
  LOW_WATER_THRESHOLD_GLASSES,
  type TriggerFactor,
  type TriggerInsight,
} from '@gout/domain';
import type { TFunction } from 'i18next';

/** Plain text, which a caller that builds HTML must escape. */
export interface InsightDescription {
  /** "Alcohol" */
  factorName: string;
  /** "7 of your 9 flares came within 48 hours of alcohol" */
  sentence: string;
  /** "7 of 9" */
  counts: string;
  /** "78%" */
  flareRate: string;
  /** "24%" */
  baseRate: string;
  /** "Logged before 78% of flares and 24% of ordinary days" */
  comparison: string;
  /** "Strong pattern" */
  strength: string;
  /** Null if every episode was counted. */
  exclusionNote: string | null;
}

export function formatFactorName(t: TFunction, factor: TriggerFactor): string {
  return isCategoryFactor(factor)
    ? t('insights.factors.category', { category: t(`food.categories.${factor}`) })
    : t(`insights.factors.${factor}`);
}

function formatExposure(t: TFunction, factor: TriggerFactor): string {
  return isCategoryFactor(factor)
    ? t('insights.exposures.category', { category: t(`food.categories.${factor}`) })
    : t(`insights.exposures.${factor}`, { glassCount: LOW_WATER_THRESHOLD_GLASSES });
}

export function describeInsight(t: TFunction, insight: TriggerInsight): InsightDescription {
  const { factor, flaresAfter, totalFlares, windowHours, excludedEpisodeCount } = insight;
  const exposure = formatExposure(t, factor);
  const flarePercent = Math.round((flaresAfter / totalFlares) * 100);
  const basePercent = Math.round(insight.baseRate * 100);
  return {
    factorName: formatFactorName(t, factor),
    sentence: t('insights.sentence', { flaresAfter, totalFlares, windowHours, exposure }),
    counts: t('insights.counts', { flaresAfter, totalFlares }),
    flareRate: t('insights.percent', { percent: flarePercent }),
    baseRate: t('insights.percent', { percent: basePercent }),
    comparison: t('insights.comparison', { flarePercent, basePercent }),
    strength: t(`insights.strength.${insight.evidenceStrength}`),
    exclusionNote:
      excludedEpisodeCount > 0
        ? t('insights.excludedEpisodes', { count: excludedEpisodeCount })
        : null,
  };
}
