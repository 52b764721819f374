import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import SearchX from 'lucide-react-native/icons/search-x';
import Tornado from 'lucide-react-native/icons/tornado';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/components/app-context';
import { Button } from '@/components/ui/button';
import { MessageScreen } from '@/components/ui/message-screen';
import { navigateToStart } from '@/components/ui/navigation';

import { useWarningList } from './use-active-warnings';
import { WarningDetail } from './warning-detail';

export function WarningScreen({ eventKey }: { eventKey: string }): ReactElement {
  const { systemLinks } = useServices();
  const { data: list, isPending } = useWarningList();
  const cachedWarnings = useStore(useStores().warningCache, (state) => state.warnings);
  // The later update wins. On a tie the list does, because a notification's text can be shortened.
  const [warning] = [...(list?.warnings ?? []), ...cachedWarnings]
    .filter((candidate) => candidate.eventKey === eventKey)
    .sort((first, second) => Date.parse(second.effective) - Date.parse(first.effective));

  if (warning) return <WarningDetail key={eventKey} warning={warning} />;
  const mapButton = <Button variant="secondary" label="Open the map" onPress={navigateToStart} />;
  if (isPending) {
    return (
      <MessageScreen
        glyph={Tornado}
        title="Loading the warning…"
        message="Checking with the National Weather Service."
      >
        {mapButton}
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      glyph={SearchX}
      title="Warning not found"
      message="It may have ended or been replaced, or you may be offline. That doesn’t mean the danger has passed."
    >
      <Button
        label="Check weather.gov"
        glyph={ArrowUpRight}
        onPress={() => systemLinks.openUrl('https://www.weather.gov/')}
      />
      {mapButton}
    </MessageScreen>
  );
}
