// Usage: npm run sample-data [-- email]
import { requireServerPackages, runServerModule } from './workspace';

const [email = 'member@example.com'] = process.argv.slice(2);

requireServerPackages();
const isLoaded =
  runServerModule('dev.database', ['create']) && runServerModule('dev.sample_data', [email]);
process.exitCode = isLoaded ? 0 : 1;
