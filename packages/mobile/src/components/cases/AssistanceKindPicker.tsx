// The types of roadside assistance.

import type { LucideIcon } from 'lucide-react-native';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import {
  ASSISTANCE_KINDS,
  type AssistanceKind,
  CASE_TITLE_BY_KIND,
} from '../../helpers/cases';
import { ChoiceCard } from '../base/ChoiceCard';
import { Section } from '../base/Section';

const OPTION_BY_KIND: Record<
  AssistanceKind,
  { icon: LucideIcon; description: string }
> = {
  breakdown: { icon: Wrench, description: "My bike can't be ridden" },
  theft_assist: { icon: Siren, description: "I'm stranded without my bike" },
  accident: { icon: TriangleAlert, description: 'I had a traffic accident' },
};

interface AssistanceKindPickerProps {
  selectedKind: AssistanceKind | null;
  onSelect(kind: AssistanceKind): void;
}

export function AssistanceKindPicker({
  selectedKind,
  onSelect,
}: AssistanceKindPickerProps): ReactElement {
  return (
    <Section title="What happened?">
      {ASSISTANCE_KINDS.map(kind => (
        <ChoiceCard
          key={kind}
          {...OPTION_BY_KIND[kind]}
          title={CASE_TITLE_BY_KIND[kind]}
          isSelected={kind === selectedKind}
          onSelect={() => onSelect(kind)}
        />
      ))}
    </Section>
  );
}
