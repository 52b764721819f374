import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useNowMs } from '@/components/app-context';
import { HeaderMap } from '@/components/map/header-map';
import { colors, radii, sizes, spacing, warningColors } from '@/components/theme';
import { IconButton } from '@/components/ui/button';
import { EdgeFade } from '@/components/ui/edge-fade';
import { Icon } from '@/components/ui/icon';
import { ListRow, ListSection } from '@/components/ui/list';
import { MeasuredView } from '@/components/ui/measured-view';
import { navigateBack } from '@/components/ui/navigation';
import { Column, Row } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/text';
import { useScreenPadding } from '@/components/ui/use-screen-padding';
import { formatClockTime, formatDateTime } from '@/domain/format/time';
import { MINUTE_MS } from '@/domain/time';
import { getWarningTitle, isWarningExpired, type Warning } from '@/domain/warnings/warning';
import { computeWarningCamera } from '@/domain/warnings/warning-camera';

import { useLocalWarnings } from './use-active-warnings';
import { WarningButton } from './warning-banner';
import { WARNING_GLYPHS } from './warning-glyphs';
import { WarningDescription, WarningInstruction } from './warning-text';

function AreaMap({ warning }: { warning: Warning }): ReactElement {
  return (
    <MeasuredView style={styles.map}>
      {(size) => {
        const camera = computeWarningCamera(warning, size);
        return (
          camera && (
            <HeaderMap
              initialCamera={camera}
              size={size}
              summary="Map of the warned area"
              warnings={[warning]}
            />
          )
        );
      }}
    </MeasuredView>
  );
}

function StatusPill({ warning, nowMs }: { warning: Warning; nowMs: number }): ReactElement {
  const isExpired = isWarningExpired(warning, nowMs);
  const { surface, text } = isExpired
    ? ({ surface: colors.raised, text: 'textSecondary' } as const)
    : warningColors[warning.event];
  const remainingMinutes = Math.ceil((Date.parse(warning.expires) - nowMs) / MINUTE_MS);
  return (
    <Row gap="sm" style={[styles.pill, { backgroundColor: surface }]}>
      <Icon glyph={isExpired ? Clock : WARNING_GLYPHS[warning.event]} color={text} size={sizes.iconSmall} />
      <Text variant="captionStrong" color={text}>
        {isExpired ? 'Expired' : `In effect · ${remainingMinutes} min left`}
      </Text>
    </Row>
  );
}

function OtherWarnings({ eventKey }: { eventKey: string }): ReactElement | null {
  const others = useLocalWarnings().filter((warning) => warning.eventKey !== eventKey);
  if (others.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="captionStrong" color="textMuted" role="heading">
        Also in effect for you
      </Text>
      {others.map((warning) => (
        <WarningButton key={warning.eventKey} warning={warning} />
      ))}
    </Column>
  );
}

export function WarningDetail({ warning }: { warning: Warning }): ReactElement {
  const { paddingTop, paddingBottom } = useScreenPadding();
  const nowMs = useNowMs(MINUTE_MS);
  const isExpired = isWarningExpired(warning, nowMs);
  const expiresMs = Date.parse(warning.expires);

  return (
    <View style={surfaces.screen}>
      <ScrollView>
        <AreaMap warning={warning} />
        <View style={[styles.backButton, { top: paddingTop }]}>
          <IconButton label="Back" glyph={ArrowLeft} onPress={navigateBack} />
        </View>
        <Column gap="lg" style={[styles.content, { paddingBottom }]}>
          <Column gap="sm">
            <StatusPill warning={warning} nowMs={nowMs} />
            <Text variant="figure" role="heading">
              {getWarningTitle(warning)}
            </Text>
            <Text color="textMuted">{warning.headline}</Text>
          </Column>
          {!isExpired && warning.instruction !== '' && <WarningInstruction warning={warning} />}
          <ListSection>
            <ListRow glyph={MapIcon} title={warning.areaDesc} detail="Area" />
            {isExpired ? (
              <ListRow glyph={Clock} title={formatDateTime(expiresMs)} detail="Ended" />
            ) : (
              <ListRow glyph={Clock} title={formatClockTime(expiresMs)} detail="Expires" />
            )}
          </ListSection>
          <OtherWarnings eventKey={warning.eventKey} />
          <WarningDescription warning={warning} />
          <Text variant="footnote" color="textMuted">
            From the National Weather Service. Afterflash is not an emergency service.
          </Text>
        </Column>
      </ScrollView>
      <EdgeFade edge="top" height={paddingTop} />
    </View>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', left: spacing.lg },
  map: { aspectRatio: 1.3 },
  content: { paddingHorizontal: spacing.xl },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.card,
  },
});
