import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// A module that imports Skia needs CanvasKit as soon as it is evaluated.
void LoadSkiaWeb({ locateFile: (fileName) => `/vendor/${fileName}` }).then(() => import('./browser-app'));
