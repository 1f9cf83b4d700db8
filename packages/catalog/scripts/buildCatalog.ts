import { compileCatalog } from './compileCatalog';
import { readDataFiles } from './dataFiles';
import { writeGeneratedModules } from './writeGeneratedModules';

const { foods, errors } = compileCatalog(readDataFiles());

if (errors.length > 0) {
  for (const { filePath, id, message } of errors) {
    console.error([filePath, id, message].filter(Boolean).join(': '));
  }
  console.error(`Catalog build failed. Error count: ${errors.length}.`);
  process.exitCode = 1;
} else {
  writeGeneratedModules(foods);
  console.log(`Built a catalog of ${foods.length} foods.`);
}
