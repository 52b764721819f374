import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

/** For someone who opened a shared link before setting a home. */
export function SetHomePrompt({ message }: { message: string }): ReactElement {
  return (
    <Column gap="lg">
      <Text color="textSecondary">{message}</Text>
      <Button label="Set your home" glyph={House} onPress={() => router.navigate('/set-home')} />
    </Column>
  );
}
