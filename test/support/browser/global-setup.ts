import path from 'node:path';

import { checkDatabase } from '@/dev/prerequisites';
import { buildStaticBundle } from '@/dev/preview/metro';

export const BUNDLE_DIRECTORY = path.resolve('.cache/preview');

export default async function prepareBrowserTests() {
  await checkDatabase();
  await buildStaticBundle(BUNDLE_DIRECTORY);
}
