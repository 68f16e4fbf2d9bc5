import CloudSun from 'lucide-react-native/icons/cloud-sun';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/core/services/context';

export function PrivacyNotes() {
  const { weatherSource } = useServices();
  return (
    <Section title="Privacy">
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          title="No account, no analytics"
          subtitle="Your timetables are stored on this phone, and in its iCloud or Google backup if you use one."
        />
        <ListRow
          icon={ScanLine}
          title="Pictures are read on the phone"
          subtitle="Scanning uses Google’s ML Kit, which would report usage to Google. Termbell is set up to block that, but the block has not been tried on a real phone yet."
        />
        <ListRow
          icon={CloudSun}
          title="Weather"
          subtitle={
            weatherSource
              ? 'While weather is on, a location rounded to about 1 km is sent to the weather service.'
              : 'This version has no weather service, so no location is sent anywhere.'
          }
        />
        <ListRow
          icon={Share2}
          title="You choose what leaves"
          subtitle="Sharing, backing up, calendar export and Navigate happen only when you ask."
        />
      </ListGroup>
    </Section>
  );
}
