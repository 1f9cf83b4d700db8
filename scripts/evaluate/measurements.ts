import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { listFoods } from '../../packages/catalog/src/catalog';
import {
  ASIAN_CUISINES,
  SOURCE_IDS,
  type Measurement,
  type SourceId,
} from '../../packages/catalog/src/food';
import { reportCountTarget, reportTarget } from '../reportTarget';

interface TableRow {
  food_name: string;
  total_purines_mg: string;
  in_usda_2025?: string;
}

type FoodMeasurement = Measurement & { foodId: string };

/** USDA sums the rounded bases, so its copy of a Kaneko figure can differ slightly. */
const MAX_COPY_DIFFERENCE_MG = 0.35;

const dataDirectory = process.argv[2] ?? '';

function formatMeasurement({ sourceId, publishedName, purineMgPer100g }: Measurement): string {
  return `${sourceId} "${publishedName}" ${purineMgPer100g}`;
}

function readTable(sourceId: SourceId): [string, TableRow][] {
  const text = readFileSync(path.join(dataDirectory, 'purine', `${sourceId}.csv`), 'utf8');
  return Papa.parse<TableRow>(text, { header: true, skipEmptyLines: true }).data.map((row) => {
    const { food_name: publishedName, total_purines_mg: figure } = row;
    const purineMgPer100g = ['ND', 'Tr'].includes(figure) ? 0 : Number.parseFloat(figure);
    return [formatMeasurement({ sourceId, publishedName, purineMgPer100g }), row];
  });
}

const rowsByKey = new Map(SOURCE_IDS.flatMap(readTable));
const foods = listFoods();
const measuredFoods = foods.filter((food) => food.valueMethod === 'measured');
const measurements = measuredFoods.flatMap((food) =>
  food.measurements.map((measurement) => ({ ...measurement, foodId: food.id })),
);

function isCountedTwice(measurement: FoodMeasurement): boolean {
  return (
    rowsByKey.get(formatMeasurement(measurement))?.in_usda_2025 === 'yes' &&
    measurements.some(
      ({ foodId, sourceId, purineMgPer100g }) =>
        foodId === measurement.foodId &&
        sourceId === 'usda-2025' &&
        Math.abs(purineMgPer100g - measurement.purineMgPer100g) <= MAX_COPY_DIFFERENCE_MG,
    )
  );
}

function reportFailures(name: string, failures: FoodMeasurement[]): void {
  reportTarget(name, `${failures.length} of ${measurements.length}`, '0', failures.length === 0);
  for (const failure of failures) console.log(`  ${failure.foodId}: ${formatMeasurement(failure)}`);
}

reportFailures(
  'Measurements that differ from their table row',
  measurements.filter((measurement) => !rowsByKey.has(formatMeasurement(measurement))),
);
reportFailures('Kaneko rows counted beside their USDA copy', measurements.filter(isCountedTwice));

const dishes = foods.filter(({ cuisine }) => cuisine !== undefined);
const asianDishes = dishes.filter((dish) => ASIAN_CUISINES.some((name) => name === dish.cuisine));
reportCountTarget('Foods', foods.length, 1400);
reportCountTarget('Measured foods', measuredFoods.length, 500);
reportCountTarget('Dishes (foods with a cuisine)', dishes.length, 500);
reportCountTarget('Asian dishes', asianDishes.length, 250);
