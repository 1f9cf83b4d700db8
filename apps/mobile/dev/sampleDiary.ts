import { getFood, listFoods, type Food } from '@gout/catalog';
import { addDays, type FoodEntry, type LabResult, type LocalDate } from '@gout/domain';
import { randomLcg } from 'd3-random';
import { createFoodSnapshot } from '../src/state/createFoodSnapshot';
import type { DayLogSeed, DiarySeed } from './seedDevice';

const DAYS_BETWEEN_EPISODES = 43;
const DAYS_SINCE_LAST_EPISODE_START = 12;
const EPISODE_PAIN = [6, 8, 5, 3, 2];
const EPISODE_JOINTS = [['right-bigToe'], ['right-bigToe', 'right-ankle'], ['left-knee']];
const DAYS_BETWEEN_LAB_RESULTS = 55;
const MEAL_ROLES = [
  'breakfast',
  'drink',
  'mainDish',
  'fruit',
  'staple',
  'vegetable',
  'protein',
  'snack',
];

interface SampleOptions {
  today: LocalDate;
  dayCount?: number;
  foodEntryCount?: number;
}

type Random = () => number;

function createDayLog(date: LocalDate, daysAgo: number, getRandom: Random): DayLogSeed {
  const episodeIndex = Math.round(
    (daysAgo - DAYS_SINCE_LAST_EPISODE_START) / DAYS_BETWEEN_EPISODES,
  );
  const episodeDay = DAYS_SINCE_LAST_EPISODE_START + episodeIndex * DAYS_BETWEEN_EPISODES - daysAgo;
  const meds = getRandom() < 0.88 ? ['allopurinol'] : [];
  const dayLog = {
    date,
    meds,
    waterGlasses: 3 + Math.floor(getRandom() * 7),
    redMeat: getRandom() < 0.2,
  };

  const pain = EPISODE_PAIN.slice(episodeIndex % 3)[episodeDay];
  if (pain !== undefined) {
    const joints = EPISODE_JOINTS[episodeIndex % EPISODE_JOINTS.length];
    return { ...dayLog, flare: true, pain, joints, meds: [...meds, 'colchicine'] };
  }
  if (episodeDay === -1 && episodeIndex % 5 !== 3) {
    return { ...dayLog, alcoholDrinks: 4, warning: true, warningSigns: ['tingle'] };
  }
  return { ...dayLog, alcoholDrinks: getRandom() < 0.12 ? 2 : 0 };
}

function createFoodEntry(index: number, date: LocalDate, food: Food): FoodEntry {
  const [serving] = food.servings;
  return {
    id: `sample-food-${index}`,
    date,
    foodId: food.id,
    unitKey: serving.unitKey,
    quantity: 1,
    createdAt: Date.parse(date) - index,
    snapshot: createFoodSnapshot(food, serving, 'en'),
  };
}

function createLabResults(today: LocalDate, dayCount: number, getRandom: Random): LabResult[] {
  const resultCount = Math.ceil((dayCount - 20) / DAYS_BETWEEN_LAB_RESULTS);
  return Array.from({ length: resultCount }, (_, index) => {
    const valueMgDl = Number((5.3 + (3.8 * index) / resultCount + getRandom() * 0.6).toFixed(1));
    const date = addDays(today, -20 - index * DAYS_BETWEEN_LAB_RESULTS);
    return {
      id: `sample-lab-${index}`,
      date,
      valueMgDl,
      enteredValue: valueMgDl,
      enteredUnit: 'mg/dL',
    };
  });
}

/** A deterministic diary that ends yesterday: urate falls on allopurinol; flares follow alcohol. */
export function createSampleDiary({
  today,
  dayCount = 365,
  foodEntryCount = dayCount * 4,
}: SampleOptions): DiarySeed {
  const getRandom = randomLcg(0.42);
  const everydayFoods = listFoods().filter(({ frequency }) => frequency === 'everyday');
  const foodsByRole = MEAL_ROLES.map((role) =>
    everydayFoods.filter(({ mealRole }) => mealRole === role),
  );

  const dayLogs = Array.from({ length: dayCount }, (_, index) =>
    createDayLog(addDays(today, -1 - index), 1 + index, getRandom),
  );
  const foodEntries = Array.from({ length: foodEntryCount }, (_, index) => {
    const foods = foodsByRole[index % foodsByRole.length] ?? [];
    const food = foods[Math.floor(getRandom() * foods.length)] ?? getFood('water');
    return createFoodEntry(
      index,
      addDays(today, -1 - Math.floor((index * dayCount) / foodEntryCount)),
      food,
    );
  });
  const doseHistory = [1, 0.75, 0.4].map((share, index) => ({
    date: addDays(today, -Math.round(dayCount * share)),
    dailyDoseMg: 100 * (index + 1),
  }));
  return {
    dayLogs,
    foodEntries,
    labResults: createLabResults(today, dayCount, getRandom),
    medications: [{ id: 'allopurinol', customName: null, doseHistory, reminderTime: '08:00' }],
  };
}
