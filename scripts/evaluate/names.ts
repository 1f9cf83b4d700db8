import { searchFoods } from '@gout/catalog';
import { LANGUAGES, type Language } from '@gout/domain';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { reportPercentTarget } from '../reportTarget';

const NAMES_DIRECTORY = path.join(process.argv[2] ?? '', 'names');
const OUTPUT_DIRECTORY = 'output/names';

interface NameRow {
  name: string;
  english: string;
}

function evaluateLanguage(language: Language): void {
  const text = readFileSync(path.join(NAMES_DIRECTORY, `${language}.csv`), 'utf8');
  const results = Papa.parse<NameRow>(text, { header: true, skipEmptyLines: true }).data.map(
    (row) => ({
      ...row,
      foodIds: searchFoods(row.name, language)
        .filter(({ isApproximate }) => !isApproximate)
        .slice(0, 3)
        .map(({ food }) => food.id),
    }),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${language}.csv`), Papa.unparse(results));

  const matchCount = results.filter(({ foodIds }) => foodIds.length > 0).length;
  const minPercent = language.startsWith('zh') ? 80 : 90;
  reportPercentTarget(
    `${language} names with a direct match`,
    matchCount,
    results.length,
    minPercent,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
LANGUAGES.forEach(evaluateLanguage);
console.log(`The sets name no expected food. Check the top three matches in ${OUTPUT_DIRECTORY}.`);
