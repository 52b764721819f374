import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useHome, useServices, useSettings, useStores } from '@/components/app-context';
import { SetHomePrompt } from '@/components/home/set-home-prompt';
import { useEnableSound } from '@/components/settings/use-enable-sound';
import { colors, sizes, spacing } from '@/components/theme';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { FIXED_LAYOUT_TEXT_SCALE, MaxTextScaleContext, Text } from '@/components/ui/text';
import { formatBearing } from '@/domain/format/direction';
import { formatDistance } from '@/domain/format/distance';
import { formatPreciseTime } from '@/domain/format/time';
import type { Position } from '@/domain/geo/position';
import { locateStrike, type RelativeStrike, type Strike } from '@/domain/strikes/strike';
import { MAX_AUDIBLE_DISTANCE_KM } from '@/domain/thunder/propagation';
import { createStrikeThunder } from '@/domain/thunder/thunder';

import { ThunderCountdown } from './thunder-countdown';

function Fact({
  label,
  value,
  hasDivider,
}: {
  label: string;
  value: string;
  hasDivider?: boolean;
}): ReactElement {
  return (
    <Column gap="xxs" accessible style={[styles.fact, hasDivider && styles.divider]}>
      <Text variant="caption" color="textMuted" isCentered>
        {label}
      </Text>
      <Text variant="smallFigure" isCentered>
        {value}
      </Text>
    </Column>
  );
}

function PlayControl({ relativeStrike }: { relativeStrike: RelativeStrike }): ReactElement {
  const { isPhoneMuted, playThunderNow } = useStore(useStores().thunderStore);
  const { soundOn } = useSettings().settings;
  const enableSound = useEnableSound();

  if (isPhoneMuted) return <Notice glyph={VolumeX} message="Your phone is muted, so thunder is silent." />;
  if (!soundOn)
    return <Button variant="secondary" glyph={Volume2} label="Turn on thunder sound" onPress={enableSound} />;
  return (
    <Button
      variant="secondary"
      glyph={Play}
      label="Play this thunder"
      onPress={() => playThunderNow(createStrikeThunder(relativeStrike))}
    />
  );
}

interface StrikeSheetProps {
  strike: Strike;
  observer: Position | null;
  onClose: () => void;
}

export function StrikeSheet({ strike, observer, onClose }: StrikeSheetProps): ReactElement {
  const { cityIndex } = useServices();
  const home = useHome();
  const { units } = useSettings().settings;
  const placeName = useMemo(() => cityIndex.describePosition(strike), [cityIndex, strike]);
  const relativeStrike = observer && locateStrike(strike, observer);

  return (
    <Sheet title="Lightning strike" overline={placeName} onClose={onClose}>
      {relativeStrike && (
        <ThunderCountdown
          relativeStrike={relativeStrike}
          observerName={observer === home ? 'home' : 'the blue dot'}
        />
      )}
      <MaxTextScaleContext value={FIXED_LAYOUT_TEXT_SCALE}>
        <Row style={[surfaces.raisedCard, styles.facts]}>
          {relativeStrike && (
            <Fact label="Distance" value={formatDistance(relativeStrike.distanceKm, units)} hasDivider />
          )}
          {relativeStrike && (
            <Fact label="Direction" value={formatBearing(relativeStrike.bearingDeg)} hasDivider />
          )}
          <Fact label="Time" value={formatPreciseTime(strike.timeMs)} />
        </Row>
      </MaxTextScaleContext>
      {relativeStrike && relativeStrike.distanceKm <= MAX_AUDIBLE_DISTANCE_KM && (
        <PlayControl relativeStrike={relativeStrike} />
      )}
      {!relativeStrike && (
        <SetHomePrompt message="Set a home to see how far away strikes are and hear their thunder." />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facts: { flexWrap: 'wrap', rowGap: spacing.sm },
  fact: { flexGrow: 1, paddingHorizontal: spacing.xs },
  divider: { borderRightWidth: sizes.border, borderRightColor: colors.hairline },
});
