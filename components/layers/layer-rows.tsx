import AudioLines from 'lucide-react-native/icons/audio-lines';
import Blend from 'lucide-react-native/icons/blend';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useSettings, useStores } from '@/components/app-context';
import { SliderRow } from '@/components/ui/slider-row';
import { SwitchRow } from '@/components/ui/switch-row';

import { LAYER_STATUS_TEXTS, type LayerStatus } from './layer-status';

// The rows that the Layers sheet and Settings share.

export function SoundSwitchRow(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const isPhoneMuted = useStore(useStores().thunderStore, (state) => state.isPhoneMuted);
  return (
    <SwitchRow
      glyph={AudioLines}
      title="Thunder sound"
      detail={settings.soundOn && isPhoneMuted ? 'Your phone is muted' : 'Follows silent mode'}
      isOn={settings.soundOn}
      onChange={(soundOn) => updateSettings({ soundOn })}
    />
  );
}

export function WindSwitchRow({
  status,
  description,
}: {
  status: LayerStatus;
  description?: string;
}): ReactElement {
  const { settings, updateSettings } = useSettings();
  const isMotionReduced = useReducedMotion();
  const isAvailable = status !== 'not-configured';
  return (
    <SwitchRow
      glyph={Wind}
      title="Wind flow"
      detail={
        isMotionReduced ? 'Hidden while Reduce Motion is on' : (LAYER_STATUS_TEXTS[status] ?? description)
      }
      isOn={settings.windOn && isAvailable}
      isDisabled={!isAvailable}
      onChange={(windOn) => updateSettings({ windOn })}
    />
  );
}

export function RadarOpacityRow(): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <SliderRow
      glyph={Blend}
      title="Radar opacity"
      value={settings.radarOpacity}
      onChange={(radarOpacity) => updateSettings({ radarOpacity })}
    />
  );
}
