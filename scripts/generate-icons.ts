import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import type { Size } from '@/domain/geo/camera';

import { drawLinkPreview, LINK_PREVIEW_SIZE } from './icons/link-preview';
import {
  drawGlowingMark,
  drawIconBackground,
  drawMonochromeMark,
  markShapes,
  positionFragment,
} from './icons/mark';

const ICON_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;
/** Three times the largest size in dp at which the app shows the mark. */
const IN_APP_MARK_SIZE = 192;
const APP_ICON_MARK_SCALE = 0.82;
/** Launchers can crop everything outside a circle of 66/108 of the image. */
const ADAPTIVE_MARK_SCALE = 0.52;
/** Android 12 crops the splash image to a circle. */
const SPLASH_MARK_SCALE = 0.64;
const PNG_COLOR_TYPE_RGB = 2;

const FONT_FILES = [
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  require.resolve('@expo-google-fonts/space-grotesk/600SemiBold/SpaceGrotesk_600SemiBold.ttf'),
];

function renderPng({ width, height }: Size, content: string): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return new Resvg(svg, { font: { fontFiles: FONT_FILES, loadSystemFonts: false } }).render().asPng();
}

/** Each layer is centred, and `scale` is its fraction of the icon's width. */
function renderIcon(size: number, ...layers: [fragment: string, scale: number][]): Buffer {
  const fragments = layers.map(([fragment, scale]) =>
    positionFragment(fragment, size / 2, size / 2, size * scale),
  );
  return renderPng({ width: size, height: size }, fragments.join(''));
}

/** The App Store rejects an icon that has an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

const imagesByPath = {
  'assets/icons/app-icon.png': removeAlphaChannel(
    renderIcon(ICON_SIZE, [drawIconBackground(), 1], [drawGlowingMark(), APP_ICON_MARK_SCALE]),
  ),
  'assets/icons/adaptive-background.png': renderIcon(ICON_SIZE, [drawIconBackground(), 1]),
  'assets/icons/adaptive-foreground.png': renderIcon(ICON_SIZE, [drawGlowingMark(), ADAPTIVE_MARK_SCALE]),
  'assets/icons/adaptive-monochrome.png': renderIcon(ICON_SIZE, [drawMonochromeMark(), ADAPTIVE_MARK_SCALE]),
  'assets/icons/notification.png': renderIcon(NOTIFICATION_ICON_SIZE, [drawMonochromeMark(), 1]),
  'assets/icons/splash.png': renderIcon(ICON_SIZE, [drawGlowingMark(), SPLASH_MARK_SCALE]),
  'assets/brand/mark.png': renderIcon(IN_APP_MARK_SIZE, [markShapes, 1]),
  'assets/brand/link-preview.png': renderPng(LINK_PREVIEW_SIZE, drawLinkPreview()),
};

for (const [path, png] of Object.entries(imagesByPath)) {
  writeFileSync(path, png);
  console.log(`Wrote ${path}`);
}
