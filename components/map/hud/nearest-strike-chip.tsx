import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/components/app-context';
import { sizes, type ColorName } from '@/components/theme';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getCompassPoint } from '@/domain/format/direction';
import { formatDistance, formatDistanceValue } from '@/domain/format/distance';
import { countSecondsUntil, formatAge } from '@/domain/format/time';
import type { RelativeStrike } from '@/domain/strikes/strike';

import { Chip, ChipFigure, LiveBadge } from './chip';

interface NearestStrikeChipProps {
  nearest: RelativeStrike;
  nextThunderTimeMs: number | null;
  approachBearingDeg: number | null;
  isDataIncomplete: boolean;
  nowMs: number;
  onPress: () => void;
}

interface FooterNote {
  glyph: LucideIcon;
  color: ColorName;
  text: string;
  spokenText?: string;
}

function listFooterNotes(props: NearestStrikeChipProps): FooterNote[] {
  const { nextThunderTimeMs, approachBearingDeg, isDataIncomplete, nowMs } = props;
  const notes: FooterNote[] = [];
  if (approachBearingDeg !== null) {
    const spokenText = `Moving closer from the ${getCompassPoint(approachBearingDeg).name}`;
    notes.push({ glyph: ChevronsRight, color: 'approach', text: 'Moving closer', spokenText });
  }
  if (nextThunderTimeMs !== null) {
    const text = `Thunder in ${countSecondsUntil(nextThunderTimeMs, nowMs)} s`;
    notes.push({ glyph: AudioLines, color: 'textSecondary', text });
  }
  if (isDataIncomplete)
    notes.push({ glyph: CircleDashed, color: 'textMuted', text: 'Strike data incomplete' });
  return notes;
}

export function NearestStrikeChip(props: NearestStrikeChipProps): ReactElement {
  const { strike, distanceKm, bearingDeg } = props.nearest;
  const { units } = useSettings().settings;
  const direction = getCompassPoint(bearingDeg);
  const age = formatAge(props.nowMs - strike.timeMs);
  const notes = listFooterNotes(props);
  const sentences = [
    `Nearest strike: ${formatDistance(distanceKm, units)} ${direction.name}, ${age}`,
    ...notes.map((note) => note.spokenText ?? note.text),
  ];

  return (
    <Chip
      spokenLabel={sentences.join('. ')}
      onPress={props.onPress}
      icon={
        <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
          <Icon glyph={Navigation2} color="bolt" />
        </View>
      }
      footer={
        notes.length > 0 &&
        notes.map(({ glyph, color, text }) => (
          <Row key={color} gap="xs">
            <Icon glyph={glyph} color={color} size={sizes.iconSmall} />
            <Text variant="captionStrong" color={color} hasTabularDigits>
              {text}
            </Text>
          </Row>
        ))
      }
    >
      <Row isSpread>
        <ChipFigure
          value={formatDistanceValue(distanceKm, units)}
          unit={`${units} ${direction.abbreviation}`}
        />
        <LiveBadge />
      </Row>
      <Text variant="caption" color="textMuted">
        Nearest strike · {age}
      </Text>
    </Chip>
  );
}
