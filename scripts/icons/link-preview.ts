import { colors, strikeColors } from '@/components/theme';
import { interpolateLinear } from '@/domain/numbers';
import { createRandomGenerator } from '@/domain/random';

import { drawGlowingMark, positionFragment } from './mark';

export const LINK_PREVIEW_SIZE = { width: 1200, height: 630 };

const STRIKE_COUNT = 520;
const TRAIL_START = { x: 620, y: 610 };
const NEWEST_STRIKE = { x: 930, y: 320 };
const HOME = { x: 1065, y: 185 };
const TRAIL_COLORS = [
  strikeColors.old,
  strikeColors.old,
  strikeColors.old,
  strikeColors.recent,
  strikeColors.recent,
  strikeColors.fresh,
];

/** An illustration of a moving storm, oldest strike first. */
function drawTrail(): string {
  const getRandom = createRandomGenerator(1);
  const getOffset = (): number => getRandom() + getRandom() - getRandom() - getRandom();
  return Array.from({ length: STRIKE_COUNT }, (_, index) => {
    const recency = index / STRIKE_COUNT;
    const spread = interpolateLinear(95, 55, recency);
    const x = interpolateLinear(TRAIL_START.x, NEWEST_STRIKE.x, recency) + getOffset() * spread;
    const y = interpolateLinear(TRAIL_START.y, NEWEST_STRIKE.y, recency) + getOffset() * spread;
    const color = TRAIL_COLORS[Math.floor(recency * TRAIL_COLORS.length)];
    const radius = interpolateLinear(2, 4.5, recency);
    const opacity = interpolateLinear(0.3, 1, recency);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" opacity="${opacity}"/>`;
  }).join('');
}

function drawThunderRing(radius: number, opacity: number): string {
  return `<circle cx="${NEWEST_STRIKE.x}" cy="${NEWEST_STRIKE.y}" r="${radius}" opacity="${opacity}"
    fill="none" stroke="${colors.thunderRing}" stroke-width="2.5"/>`;
}

export function drawLinkPreview(): string {
  const homeDistance = Math.hypot(HOME.x - NEWEST_STRIKE.x, HOME.y - NEWEST_STRIKE.y);
  return `
    <rect width="100%" height="100%" fill="${colors.background}"/>
    <filter id="storm-glow" y="-20%" width="130%" height="140%"><feGaussianBlur stdDeviation="16"/></filter>
    ${drawThunderRing(homeDistance, 0.7)}
    ${drawThunderRing(homeDistance * 1.5, 0.14)}
    <use href="#storm" filter="url(#storm-glow)"/>
    <g id="storm">
      ${drawTrail()}
      <circle cx="${NEWEST_STRIKE.x}" cy="${NEWEST_STRIKE.y}" r="12" fill="${strikeColors.flash}"
        stroke="${strikeColors.flash}" stroke-opacity="0.25" stroke-width="22"/>
      <circle cx="${HOME.x}" cy="${HOME.y}" r="13" fill="${colors.accent}"
        stroke="${colors.accent}" stroke-opacity="0.25" stroke-width="26"/>
    </g>
    ${positionFragment(drawGlowingMark(), 118, 160, 84)}
    <g font-family="Space Grotesk" font-weight="600" fill="${colors.text}">
      <text x="178" y="177" font-size="48">Afterflash</text>
      <text x="78" y="318" font-size="80" letter-spacing="-1.5">See the flash.</text>
      <text x="78" y="406" font-size="80" letter-spacing="-1.5">Hear it arrive.</text>
    </g>
    <text x="80" y="476" font-family="Inter" font-size="29" fill="${colors.textSecondary}">
      Live lightning, with timed thunder
    </text>`;
}
