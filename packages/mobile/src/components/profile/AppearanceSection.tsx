// Chooses the light, dark or system theme.

import type { ReactElement } from 'react';
import type { AppearancePreference } from '../../dependencies/system';
import { usePreference } from '../../hooks/usePreference';
import { Section } from '../base/Section';
import { type Segment, SegmentedControl } from '../base/SegmentedControl';

const APPEARANCE_SEGMENTS: Segment<AppearancePreference>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function AppearanceSection(): ReactElement {
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        segments={APPEARANCE_SEGMENTS}
        value={appearance}
        onValueChange={setAppearance}
      />
    </Section>
  );
}
