import { buildAssets } from './data/assets';
import { SourceError } from './data/source-error';

const [sourceDirectory = 'data', outputDirectory = 'assets/data'] = process.argv.slice(2);

try {
  buildAssets(sourceDirectory, outputDirectory);
  console.log(`Built ${outputDirectory} from ${sourceDirectory}.`);
} catch (error) {
  if (!(error instanceof SourceError)) throw error;
  console.error(`${error.message}\n${outputDirectory} was not changed.`);
  process.exitCode = 1;
}
