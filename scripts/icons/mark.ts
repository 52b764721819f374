import { readFileSync } from 'node:fs';

import { colors } from '@/components/theme';

// Each function returns an SVG fragment in the mark's coordinates: a 96 × 96 square with its centre at 48, 48.

const MARK_SIZE = 96;
export const markShapes = readFileSync('assets/brand/mark.svg', 'utf8').replace(/<\/?svg[^>]*>/g, '');

/** Scales `fragment` to `size` pixels and centres it on `x`, `y`. */
export function positionFragment(fragment: string, x: number, y: number, size: number): string {
  return `<g transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / MARK_SIZE})">${fragment}</g>`;
}

/** Android uses only the alpha channel of themed and notification icons. Wider strokes stay legible at 24 dp. */
export function drawMonochromeMark(): string {
  return `
    <style>
      #ring { stroke: white; stroke-width: 7 }
      #bolt { fill: white; stroke: white; stroke-width: 4.5 }
      #home { fill: white }
    </style>
    ${markShapes}`;
}

export function drawGlowingMark(): string {
  return `
    <linearGradient id="bolt-gradient" gradientUnits="userSpaceOnUse" x1="52" y1="22" x2="44" y2="74">
      <stop stop-color="${colors.boltHighlight}"/>
      <stop offset="0.45" stop-color="${colors.bolt}"/>
      <stop offset="1" stop-color="${colors.approach}"/>
    </linearGradient>
    <linearGradient id="ring-gradient" gradientUnits="userSpaceOnUse" x1="76" y1="20" x2="20" y2="76">
      <stop stop-color="${colors.text}"/>
      <stop offset="1" stop-color="${colors.wind}" stop-opacity="0.75"/>
    </linearGradient>
    <filter id="glow" filterUnits="userSpaceOnUse" x="-20" y="-20" width="136" height="136" color-interpolation-filters="sRGB">
      <feGaussianBlur stdDeviation="5"/>
    </filter>
    <style>
      #bolt { fill: url(#bolt-gradient); stroke: url(#bolt-gradient) }
      #ring { stroke: url(#ring-gradient) }
    </style>
    <g filter="url(#glow)" opacity="0.6"><use href="#bolt"/><use href="#home"/></g>
    ${markShapes}`;
}

export function drawIconBackground(): string {
  return `
    <linearGradient id="background-gradient" x2="0" y2="1">
      <stop stop-color="${colors.raised}"/>
      <stop offset="1" stop-color="${colors.background}"/>
    </linearGradient>
    <rect width="${MARK_SIZE}" height="${MARK_SIZE}" fill="url(#background-gradient)"/>`;
}
