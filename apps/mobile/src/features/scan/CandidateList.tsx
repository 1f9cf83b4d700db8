import type { Food } from '@gout/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { FoodRow } from '../../ui/FoodRow';
import { Heading, Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { FoodCandidate } from './scanOutcome';
import { SearchButton } from './SearchButton';

interface CandidateListProps {
  candidates: FoodCandidate[];
  onPressFood(food: Food): void;
}

export function CandidateList({ candidates, onPressFood }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const title = t(
    candidates.length === 1 ? 'scan.candidates.singleTitle' : 'scan.candidates.title',
  );
  useAnnouncement(title);
  return (
    <>
      <Heading>{title}</Heading>
      <Text color="textSecondary">{t('scan.candidates.hint')}</Text>
      <ListCard>
        {candidates.map(({ food, confidence }) => (
          <FoodRow
            key={food.id}
            food={food}
            note={t('scan.candidates.confidence', { percent: Math.round(confidence * 100) })}
            onPress={onPressFood}
          />
        ))}
      </ListCard>
      <SearchButton variant="plain" />
    </>
  );
}
