import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

const MODULE_PATH =
  'node_modules/react-native-view-recorder/android/src/main/java/com/reactnativeviewrecorder/ViewRecorderModule.kt';

test('the view recorder reads currentActivity from the application context, so that it compiles', () => {
  expect(readFileSync(MODULE_PATH, 'utf8').match(/[\w.]*currentActivity/g)).toEqual([
    'reactApplicationContext.currentActivity',
    'reactApplicationContext.currentActivity',
  ]);
});
