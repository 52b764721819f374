import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { useSettings, useStores } from '@/components/app-context';
import { SoundSwitchRow } from '@/components/layers/layer-rows';
import { ListRow, ListSection } from '@/components/ui/list';
import { Segments } from '@/components/ui/segments';
import { SliderRow } from '@/components/ui/slider-row';
import { formatWholeDistance } from '@/domain/format/distance';

import { useEnableSound } from './use-enable-sound';

/** A crack, a rolling boom and a long rumble. */
const SAMPLE_DISTANCES_KM = [1, 8, 25];

export function ThunderSection(): ReactElement {
  const { clock, thunderStore } = useStores();
  const { settings, updateSettings } = useSettings();
  const enableSound = useEnableSound();

  function playSample(distanceKm: number): void {
    enableSound();
    thunderStore.getState().playThunderNow({ distanceKm, bearingDeg: 0, seed: clock.getNowMs() });
  }

  const samples = SAMPLE_DISTANCES_KM.map((distanceKm) => {
    const label = formatWholeDistance(distanceKm, settings.units);
    return { label, spokenLabel: `Play thunder from ${label} away`, onPress: () => playSample(distanceKm) };
  });

  return (
    <ListSection title="Thunder">
      <SoundSwitchRow />
      <SliderRow
        glyph={Volume2}
        title="Volume"
        value={settings.volume}
        onChange={(volume) => updateSettings({ volume })}
      />
      <ListRow glyph={Play} title="Try it">
        <Segments segments={samples} />
      </ListRow>
    </ListSection>
  );
}
