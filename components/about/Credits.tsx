import { useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';

import { LicenceList } from './LicenceList';

export function Credits() {
  const [areLicencesOpen, setAreLicencesOpen] = useState(false);
  return (
    <Section title="Credits">
      <ListGroup>
        <ListRow
          title="Map data"
          subtitle="Natural Earth (public domain). Town names from GeoNames (CC BY 4.0)."
        />
        <ListRow
          title="Type and icons"
          subtitle="Plus Jakarta Sans and JetBrains Mono (SIL Open Font License). Lucide icons (ISC)."
        />
        <ListRow title="Open-source licences" onPress={() => setAreLicencesOpen(true)} />
      </ListGroup>
      {areLicencesOpen && (
        <Sheet title="Open-source licences" layout="full" onClose={() => setAreLicencesOpen(false)}>
          <LicenceList />
        </Sheet>
      )}
    </Section>
  );
}
