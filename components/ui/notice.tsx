import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/components/theme';

import { Icon } from './icon';
import { Row } from './stack';
import { surfaces } from './surfaces';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  glyph: LucideIcon;
  color?: ColorName;
  message: string;
}

/** Explains a state or a failure beside the control that it affects. */
export function Notice({ glyph, color = 'textSecondary', message }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="md" accessible role="alert" style={surfaces.raisedCard}>
      <Icon glyph={glyph} color={color} />
      <Text variant="caption" color={color}>
        {message}
      </Text>
    </Row>
  );
}
