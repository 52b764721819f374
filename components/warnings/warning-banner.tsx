import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, radii, spacing, warningColors } from '@/components/theme';
import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { formatClockTime } from '@/domain/format/time';
import { getWarningTitle, type Warning } from '@/domain/warnings/warning';

import { useIsWarningListOutOfDate, useLocalWarnings } from './use-active-warnings';
import { useOpenWarning } from './use-warning-navigation';
import { WARNING_GLYPHS } from './warning-glyphs';

/** Opens the warning's detail. `otherCount` is the number of further warnings that the detail lists. */
export function WarningButton({
  warning,
  otherCount = 0,
}: {
  warning: Warning;
  otherCount?: number;
}): ReactElement {
  const openWarning = useOpenWarning();
  const { accent, surface, text } = warningColors[warning.event];
  return (
    <Touchable
      onPress={() => openWarning(warning)}
      style={[
        surfaces.panel,
        styles.button,
        { backgroundColor: surface, borderColor: applyOpacity(accent, 0.5) },
      ]}
    >
      <Icon glyph={WARNING_GLYPHS[warning.event]} color={text} />
      <Column isFlexible>
        <Text variant="bodyStrong">{getWarningTitle(warning)}</Text>
        <Text variant="caption" color={text}>
          Until {formatClockTime(Date.parse(warning.expires))}
          {otherCount > 0 && ` · ${otherCount} more`}
        </Text>
      </Column>
      <Icon glyph={ChevronRight} color="text" />
    </Touchable>
  );
}

/** The most severe local warning. Without one it shows nothing, because absence is not an all-clear. */
export function WarningBanner(): ReactElement {
  const [mostSevere, ...others] = useLocalWarnings();
  const isOutOfDate = useIsWarningListOutOfDate();
  useAnnouncement(mostSevere && `${getWarningTitle(mostSevere)} in effect`);
  return (
    <>
      {mostSevere && <WarningButton warning={mostSevere} otherCount={others.length} />}
      {isOutOfDate && <Banner glyph={ClockAlert} title="Warnings may be out of date" />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
