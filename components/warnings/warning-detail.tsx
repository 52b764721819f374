import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useNowMs } from '@/components/app-context';
import { HeaderMap } from '@/components/map/header-map';
import { spacing } from '@/components/theme';
import { IconButton } from '@/components/ui/button';
import { EdgeFade } from '@/components/ui/edge-fade';
import { ListRow, ListSection } from '@/components/ui/list';
import { MeasuredView } from '@/components/ui/measured-view';
import { navigateBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/text';
import { useScreenPadding } from '@/components/ui/use-screen-padding';
import { formatClockTime, formatDateTime } from '@/domain/format/time';
import { MINUTE_MS } from '@/domain/time';
import { getWarningTitle, type Warning } from '@/domain/warnings/warning';
import { computeWarningCamera } from '@/domain/warnings/warning-camera';
import { getWarningStatus } from '@/domain/warnings/warning-status';

import { useLocalWarnings, useWarningList } from './use-active-warnings';
import { WarningButton } from './warning-banner';
import { WarningStatusPill } from './warning-status-pill';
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
  const { data: list = null, isSuccess, isFetchedAfterMount } = useWarningList();
  // A list from before this screen opened can be older than the notification that opened it.
  const status = getWarningStatus(warning, isSuccess && isFetchedAfterMount ? list : null, nowMs);
  const isExpired = status === 'expired';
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
            <WarningStatusPill warning={warning} status={status} nowMs={nowMs} />
            <Text variant="figure" role="heading">
              {getWarningTitle(warning)}
            </Text>
            <Text color="textMuted">{warning.headline}</Text>
          </Column>
          {status === 'unlisted' && (
            <Notice
              glyph={Info}
              message="This warning may have been cancelled or replaced. That doesn’t mean the danger has passed."
            />
          )}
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
});
