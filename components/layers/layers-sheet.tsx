import { LinearGradient } from 'expo-linear-gradient';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNowMs, useSettings } from '@/components/app-context';
import { radarColors, radii, spacing } from '@/components/theme';
import { ListSection } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { formatAge, formatClockTime } from '@/domain/format/time';
import { MINUTE_MS } from '@/domain/time';

import { RadarOpacityRow, SoundSwitchRow, WindSwitchRow } from './layer-rows';
import { LAYER_STATUS_TEXTS, type LayerStatus } from './layer-status';
import type { Radar } from './use-radar';

function RadarSwitchRow({ radar }: { radar: Radar }): ReactElement {
  const { settings, updateSettings } = useSettings();
  const nowMs = useNowMs(MINUTE_MS);
  const isAvailable = radar.status !== 'not-configured';
  const frame = radar.layer?.frame;
  const description = frame
    ? `${formatClockTime(frame.timeMs)} · ${formatAge(nowMs - frame.timeMs)}`
    : 'Where it’s raining now';
  return (
    <SwitchRow
      glyph={CloudRain}
      title="Rain radar"
      detail={LAYER_STATUS_TEXTS[radar.status] ?? description}
      isOn={settings.radarOn && isAvailable}
      isDisabled={!isAvailable}
      onChange={(radarOn) => updateSettings({ radarOn })}
    />
  );
}

function RadarScale(): ReactElement {
  return (
    <Column gap="xs" accessible aria-label="Radar scale: paler blue is heavier rain" style={styles.scale}>
      <LinearGradient
        colors={[radarColors.light, radarColors.heavy]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.ramp}
      />
      <Row isSpread>
        {['Light', 'Moderate', 'Heavy'].map((label) => (
          <Text key={label} variant="footnote" color="textMuted">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

interface LayersSheetProps {
  radar: Radar;
  windStatus: LayerStatus;
  onClose: () => void;
}

export function LayersSheet({ radar, windStatus, onClose }: LayersSheetProps): ReactElement {
  const attribution = radar.layer?.frame.attribution;
  return (
    <Sheet title="Layers" onClose={onClose}>
      <Column>
        <ListSection isRaised>
          <RadarSwitchRow radar={radar} />
          {radar.layer && <RadarScale />}
          {radar.layer && <RadarOpacityRow />}
          <WindSwitchRow status={windStatus} description="Derived from NOAA GFS" />
          <SoundSwitchRow />
        </ListSection>
        {attribution && <TextLink label={attribution.text} url={attribution.url} />}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scale: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
  ramp: { height: spacing.sm, borderRadius: radii.round },
});
