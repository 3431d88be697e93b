// Home for an owner with no bike.

import type { ReactElement } from 'react';
import { PageHeading } from '../../components/base/PageHeading';
import { RowGroup } from '../../components/base/RowGroup';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { Section } from '../../components/base/Section';
import { NavigationRow } from '../../components/bikes/NavigationRow';
import { PairBikeForm } from '../../components/bikes/PairBikeForm';

export function PairFirstBikeScreen(): ReactElement {
  return (
    <ScrollScreen>
      <PageHeading
        title="Pair your bike"
        description="Scan the QR code that came with your bike, or type its two codes."
      />
      <PairBikeForm />
      <Section title="Your account">
        <RowGroup>
          <NavigationRow routeName="Rides" />
          <NavigationRow routeName="Statistics" />
          <NavigationRow routeName="Profile" />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
