import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CourseList } from '@/components/course/CourseList';
import { HighlightContext } from '@/components/course/HighlightedText';
import { NoCoursesState } from '@/components/course/NoCoursesState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionTitle } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatCount } from '@/core/text';
import { searchCourses } from '@/domains/course/search';
import { useTimetables } from '@/domains/schedule/hooks';
import { SPACING } from '@/tokens/layout';

import { NoMatchesState } from './NoMatchesState';
import { SearchBar } from './SearchBar';
import { useSearchedSchedules } from './useSearchedSchedules';

/** Lists every course until something is typed. */
export function CourseSearch() {
  const [text, setText] = useState('');
  const [includesInactive, setIncludesInactive] = useState(false);
  const hasOtherTimetables = useTimetables().length > 1;
  const query = text.trim();
  const results = searchCourses(useSearchedSchedules(includesInactive), query);

  const header = (
    <View style={styles.header}>
      <ListGroup>
        <SwitchRow title="All timetables" isOn={includesInactive} onChange={setIncludesInactive} />
      </ListGroup>
      <View aria-live="polite">
        {results.length > 0 && (
          <SectionTitle>{formatCount(results.length, query ? 'result' : 'course')}</SectionTitle>
        )}
      </View>
    </View>
  );
  const emptyState = query ? (
    <NoMatchesState
      query={query}
      onSearchAll={hasOtherTimetables && !includesInactive ? () => setIncludesInactive(true) : null}
      onClear={() => setText('')}
    />
  ) : (
    <NoCoursesState />
  );

  return (
    <HighlightContext value={query}>
      <SearchBar query={text} onChange={setText} />
      <CourseList
        summaries={results}
        showsTimetable={includesInactive}
        header={header}
        // The wrapper keeps the message at the top, clear of the keyboard.
        emptyState={<View>{emptyState}</View>}
      />
    </HighlightContext>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg } });
