import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { ImportNote } from '@/domains/transfer/parseResult';

export function ImportNotes({ notes }: { notes: readonly ImportNote[] }) {
  if (notes.length === 0) return null;
  return (
    <Section title="Good to know">
      <ListGroup>
        {notes.map(({ title, message }, index) => (
          <ListRow key={index} title={title} subtitle={message} />
        ))}
      </ListGroup>
    </Section>
  );
}
