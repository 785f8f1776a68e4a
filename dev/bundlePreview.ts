// Writes the browser preview to the directory given as the first argument.
import { buildPreview } from './preview/build';

buildPreview(process.argv[2] ?? 'build/preview').catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
