import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Building2 from 'lucide-react-native/icons/building-2';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplet from 'lucide-react-native/icons/droplet';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tornado from 'lucide-react-native/icons/tornado';
import UserX from 'lucide-react-native/icons/user-x';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/app-context';
import { sizes, spacing } from '@/components/theme';
import { Icon } from '@/components/ui/icon';
import { ListRow, ListSection, PressableRow } from '@/components/ui/list';
import { Logo } from '@/components/ui/logo';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { version } from '@/package.json';

const PRIVACY_FACTS = [
  {
    glyph: UserX,
    title: 'No account, ads or tracking',
    detail: 'Every phone receives the same worldwide strikes and sends no location for them.',
  },
  {
    glyph: House,
    title: 'Your home stays on this phone',
    detail:
      'It’s left out of backups, and a view you share shows only your general area. Street search, if you use it, sends what you typed to Apple or Google.',
  },
  {
    glyph: BellRing,
    title: 'Warnings',
    detail:
      'While they’re on, our server keeps a notification token and your location, rounded to about a neighborhood. Turning them off deletes both.',
  },
  {
    glyph: Droplet,
    title: 'Rain, radar and wind',
    detail:
      'Our server asks Pirate Weather for rain in your part of town. Radar and wind are loaded by region. We don’t log these requests.',
  },
  {
    glyph: MapIcon,
    title: 'The map',
    detail:
      'Google provides it, and receives the area you’re viewing, your IP address and basic device details.',
  },
];

const CREDITS = [
  {
    glyph: Zap,
    title: 'Lightning',
    detail: 'Blitzortung.org, CC BY-SA 4.0',
    url: 'https://www.blitzortung.org/',
  },
  {
    glyph: Tornado,
    title: 'Warnings',
    detail: 'US National Weather Service',
    url: 'https://www.weather.gov/',
  },
  {
    glyph: CloudRain,
    title: 'Radar',
    detail: 'RainViewer or LibreWXR',
    url: 'https://www.rainviewer.com/',
  },
  { glyph: Wind, title: 'Wind', detail: 'Derived from NOAA GFS', url: 'https://www.noaa.gov/' },
  { glyph: Droplet, title: 'Rain forecast', detail: 'Pirate Weather', url: 'https://pirateweather.net/' },
  { glyph: Building2, title: 'Place names', detail: 'GeoNames, CC BY 4.0', url: 'https://www.geonames.org/' },
];

export function AboutScreen(): ReactElement {
  const { systemLinks } = useServices();
  return (
    <ScrollScreen title="About">
      <Column gap="xs" style={styles.brand}>
        <Logo size={sizes.toolbar} />
        <Text variant="heading">Afterflash</Text>
        <Text variant="caption" color="textMuted" isCentered>
          See the flash. Hear it arrive. · Version {version}
        </Text>
      </Column>
      <ListSection>
        <ListRow
          glyph={ShieldAlert}
          color="accent"
          title="Not an emergency service"
          detail="Afterflash is for learning and storm-watching. Strikes can be missed or misplaced, and notifications can be late. If you hear thunder, go indoors, and follow official advice."
        />
      </ListSection>
      <ListSection title="Privacy">
        {PRIVACY_FACTS.map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </ListSection>
      <ListSection title="Data credits">
        {CREDITS.map(({ url, ...credit }) => (
          <PressableRow
            key={url}
            {...credit}
            role="link"
            accessory={<Icon glyph={ArrowUpRight} color="textMuted" size={sizes.iconSmall} />}
            onPress={() => systemLinks.openUrl(url)}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.sm },
});
