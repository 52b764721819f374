import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/components/theme';
import { Button } from '@/components/ui/button';
import { EdgeFade } from '@/components/ui/edge-fade';
import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { MeasuredView } from '@/components/ui/measured-view';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useScreenPadding } from '@/components/ui/use-screen-padding';

import { useDeviceLocation } from './use-device-location';
import { WelcomeBackdrop } from './welcome-backdrop';

const FEATURES = [
  { glyph: Zap, text: 'Lightning on the map, seconds after it strikes' },
  { glyph: AudioLines, text: 'Thunder timed to your distance' },
  { glyph: Lock, text: 'No account. Your home stays on this phone.' },
];

export function WelcomeScreen(): ReactElement {
  const { paddingTop, paddingBottom } = useScreenPadding();
  const { isLocating, failureMessage, locateDevice } = useDeviceLocation(({ lat, lon, isApproximate }) =>
    router.navigate({ pathname: '/set-home', params: { lat, lon, isApproximate: String(isApproximate) } }),
  );

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <MeasuredView style={[styles.backdrop, { minHeight: paddingTop }]}>
          {(size) => size.height >= sizes.minBackdrop && <WelcomeBackdrop size={size} />}
        </MeasuredView>
        <Column gap="lg" style={[styles.content, { paddingBottom }]}>
          <Row gap="sm">
            <Logo size={sizes.iconHero} />
            <Text variant="heading">Afterflash</Text>
          </Row>
          <Text variant="hero" role="heading">
            {'See the flash.\nHear it arrive.'}
          </Text>
          <Column gap="sm">
            {FEATURES.map(({ glyph, text }) => (
              <Row key={text} gap="sm">
                <Icon glyph={glyph} color="accent" size={sizes.iconSmall} />
                <Text color="textSecondary">{text}</Text>
              </Row>
            ))}
          </Column>
          <Column gap="md" style={styles.actions}>
            {failureMessage && <Notice glyph={LocateOff} message={failureMessage} />}
            <Button
              label={isLocating ? 'Finding you…' : 'Use my location'}
              glyph={LocateFixed}
              variant={failureMessage ? 'secondary' : 'primary'}
              isBusy={isLocating}
              onPress={locateDevice}
            />
            <Button
              label="Search for a place"
              glyph={Search}
              variant={failureMessage ? 'primary' : 'secondary'}
              onPress={() => router.navigate('/set-home')}
            />
          </Column>
          <Text variant="footnote" color="textMuted" isCentered>
            For storm-watching. Not an emergency service.
          </Text>
        </Column>
      </ScrollView>
      <EdgeFade edge="top" height={paddingTop} />
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  backdrop: { flexGrow: 1, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.xl },
  actions: { marginTop: spacing.xs },
});
