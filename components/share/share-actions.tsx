import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ExportStatus } from '@/client/share/export-store';
import { useStores } from '@/components/app-context';
import { colors, radii, sizes, spacing } from '@/components/theme';
import { PillButton } from '@/components/ui/button';
import { Icon, Spinner } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/components/ui/use-announcement';

/** Options and progress have one height, so that the recorded view does not move when a capture starts. */
const ACTION_HEIGHT = 76;

const ERROR_MESSAGES: Partial<Record<ExportStatus['type'], string>> = {
  'storage-full': 'Storage is full. Free up space.',
  failed: 'That didn’t work. Try again.',
};

interface OptionProps {
  glyph: LucideIcon;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

function Option({ glyph, label, isBusy, onPress }: OptionProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[surfaces.raisedCard, styles.option]}>
      {isBusy ? <Spinner /> : <Icon glyph={glyph} color="accent" size={sizes.iconLarge} />}
      <Text variant="bodyStrong" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function RecordingProgress({ progress, onCancel }: { progress: number; onCancel: () => void }): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <Row gap="md" style={[surfaces.raisedCard, styles.progressCard]}>
      <Column
        gap="sm"
        isFlexible
        accessible
        role="progressbar"
        aria-label="Recording clip"
        aria-valuetext={`${percent}%`}
      >
        <Text variant="captionStrong" maxFontSizeMultiplier={1} hasTabularDigits>
          Recording {percent}%
        </Text>
        <View style={styles.track}>
          <View style={[styles.track, styles.fill, { width: `${percent}%` }]} />
        </View>
      </Column>
      <PillButton label="Cancel" glyph={X} onPress={onCancel} />
    </Row>
  );
}

interface ShareActionsProps {
  onSharePicture: () => void;
  onShareClip: () => void;
  onShareLink: () => void;
}

export function ShareActions({ onSharePicture, onShareClip, onShareLink }: ShareActionsProps): ReactElement {
  const { status, cancelExport } = useStore(useStores().exportStore);
  const errorMessage = ERROR_MESSAGES[status.type];
  useAnnouncement(errorMessage);
  const noteColor = errorMessage ? 'danger' : 'textMuted';
  return (
    <Column gap="md">
      <Row gap="sm" accessible style={styles.note}>
        <Icon glyph={errorMessage ? CircleAlert : EyeOff} color={noteColor} size={sizes.iconSmall} />
        <Text variant="caption" color={noteColor} numberOfLines={1}>
          {errorMessage ?? 'Your home is left out.'}
        </Text>
      </Row>
      {status.type === 'recording' ? (
        <RecordingProgress progress={status.progress} onCancel={cancelExport} />
      ) : (
        <Row gap="sm">
          <Option
            glyph={ImageIcon}
            label="Picture"
            isBusy={status.type === 'capturing-picture'}
            onPress={onSharePicture}
          />
          <Option glyph={Video} label="15 s clip" onPress={onShareClip} />
          <Option glyph={Link} label="Link" onPress={onShareLink} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center' },
  option: { flex: 1, height: ACTION_HEIGHT, alignItems: 'center', gap: spacing.xs, padding: 0 },
  progressCard: { height: ACTION_HEIGHT, paddingLeft: spacing.lg },
  track: { height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.control },
  fill: { backgroundColor: colors.accent },
});
