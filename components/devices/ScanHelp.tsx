import type { ReactElement } from 'react';

import { ListRow, ListSection, SwitchRow } from '@/components/ui/list';

interface ScanHelpProps {
  isUnfiltered: boolean;
  onChange: (isUnfiltered: boolean) => void;
}

export const SCAN_HELP_TITLE = 'Can’t find your treadmill?';

export function ScanHelp({ isUnfiltered, onChange }: ScanHelpProps): ReactElement {
  return (
    <ListSection title={SCAN_HELP_TITLE}>
      <ListRow
        label="Wake it up"
        description="Switch it on and press its Bluetooth button, if it has one. A chest strap wakes when you wear it."
      />
      <ListRow label="Close other fitness apps" description="Most devices talk to only one app or watch at a time." />
      <ListRow
        label="Check that it has FTMS"
        description="Look for “FTMS” in its manual. Some treadmills work only with their maker’s app."
      />
      <SwitchRow
        label="Show all Bluetooth devices"
        description="Some treadmills don’t say what they are until you connect."
        isOn={isUnfiltered}
        onChange={onChange}
      />
    </ListSection>
  );
}
