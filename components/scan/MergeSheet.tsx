import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/core/locale';
import type { Course } from '@/domains/course/schema';
import {
  joinDrafts,
  listJoinableDrafts,
  listOtherCourseNames,
  renameCourse,
} from '@/domains/scan/draftEdits';
import type { ClassDraft } from '@/domains/scan/drafts';
import { describeDraftTime, getDisplayName } from '@/domains/scan/wording';

interface MergeSheetProps {
  draft: ClassDraft;
  drafts: readonly ClassDraft[];
  storedCourses: readonly Course[];
  onMerge: (drafts: ClassDraft[], message: string) => void;
  onClose: () => void;
}

export function MergeSheet({ draft, drafts, storedCourses, onMerge, onClose }: MergeSheetProps) {
  const formatter = useFormatter();
  const joinableDrafts = listJoinableDrafts(drafts, draft);
  const courseNames = listOtherCourseNames([...drafts, ...storedCourses], draft);
  const isEmpty = joinableDrafts.length + courseNames.length === 0;

  return (
    <Sheet
      title={`Merge ${getDisplayName(draft)}`}
      message={
        isEmpty ? 'There is nothing else to merge it with.' : describeDraftTime(draft, formatter)
      }
      onClose={onClose}
    >
      {joinableDrafts.length > 0 && (
        <Section title="Make one longer class with">
          <ListGroup>
            {joinableDrafts.map((target) => (
              <ListRow
                key={target.id}
                hasChevron={false}
                title={getDisplayName(target)}
                subtitle={describeDraftTime(target, formatter)}
                onPress={() => onMerge(joinDrafts(drafts, draft, target), 'Merged into one class')}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {courseNames.length > 0 && (
        <Section title="It’s the same course as">
          <ListGroup>
            {courseNames.map((name) => (
              <ListRow
                key={name}
                hasChevron={false}
                title={name}
                onPress={() => onMerge(renameCourse(drafts, draft, name), `Merged into ${name}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Sheet>
  );
}
