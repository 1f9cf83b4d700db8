import { MIN_TRIGGER_EPISODES, MIN_TRIGGER_LOGGED_DAYS } from '@gout/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { InsightCard } from './InsightCard';
import { LoggingProgress } from './LoggingProgress';
import { useTriggerAnalysis } from './useTriggerAnalysis';

export function TriggerResults(): ReactNode {
  const { t } = useTranslation();
  const analysis = useTriggerAnalysis();
  if (analysis === null) return <LoadingState message={t('common.loading')} />;

  const { loggedDayCount, episodeCount, insights } = analysis;
  if (loggedDayCount < MIN_TRIGGER_LOGGED_DAYS) {
    return <LoggingProgress loggedDayCount={loggedDayCount} />;
  }
  if (episodeCount < MIN_TRIGGER_EPISODES) {
    return (
      <EmptyState
        icon="shieldCheck"
        title={t('insights.tooFewFlares.title')}
        message={t('insights.tooFewFlares.message')}
      />
    );
  }
  if (insights.length === 0) {
    return (
      <EmptyState
        icon="searchX"
        title={t('insights.noPattern.title')}
        message={t('insights.noPattern.message')}
      />
    );
  }
  return insights.map((insight) => <InsightCard key={insight.factor} insight={insight} />);
}
