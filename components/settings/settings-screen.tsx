import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { useHome, useSettings } from '@/components/app-context';
import { RadarOpacityRow, WindSwitchRow } from '@/components/layers/layer-rows';
import { useWindField } from '@/components/layers/use-wind';
import { ListRow, ListSection, NavigationRow, PressableRow } from '@/components/ui/list';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { Segments } from '@/components/ui/segments';
import { OptInSheet } from '@/components/warnings/opt-in-sheet';
import { WarningsSection } from '@/components/warnings/warnings-section';
import { findWindRegion } from '@/domain/weather/wind-grid';

import { DeleteHomeSheet } from './delete-home-sheet';
import { ThunderSection } from './thunder-section';

const UNIT_OPTIONS = [
  { units: 'km', name: 'Kilometers' },
  { units: 'mi', name: 'Miles' },
] as const;

const SHEETS = { 'opt-in': OptInSheet, 'delete-home': DeleteHomeSheet };

function UnitsRow(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const segments = UNIT_OPTIONS.map(({ units, name }) => ({
    label: units,
    spokenLabel: name,
    isSelected: units === settings.units,
    onPress: () => updateSettings({ units }),
  }));
  return (
    <ListRow glyph={Ruler} title="Units">
      <Segments segments={segments} />
    </ListRow>
  );
}

export function SettingsScreen(): ReactElement {
  const home = useHome();
  const { windOn } = useSettings().settings;
  const wind = useWindField(home && windOn ? [findWindRegion(home)] : []);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <ScrollScreen title="Settings" sheet={OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}>
      <ListSection>
        <NavigationRow
          glyph={House}
          title="Home"
          detail={home?.label ?? 'Not set'}
          onPress={() => router.navigate('/set-home')}
        />
        <UnitsRow />
      </ListSection>
      <WarningsSection onRequestOptIn={() => setSheetName('opt-in')} />
      <ThunderSection />
      <ListSection title="Map">
        <WindSwitchRow status={wind.status} />
        <RadarOpacityRow />
      </ListSection>
      <ListSection>
        <NavigationRow
          glyph={Info}
          title="About and data credits"
          onPress={() => router.navigate('/about')}
        />
        {home && (
          <PressableRow
            glyph={Trash2}
            color="danger"
            title="Delete home"
            onPress={() => setSheetName('delete-home')}
          />
        )}
      </ListSection>
    </ScrollScreen>
  );
}
