import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/components/ui/navigation';
import { TextField } from '@/components/ui/TextField';
import { useIsLargeText } from '@/components/ui/theme';
import { MAX_NAME_LENGTH } from '@/core/limits';
import { SCREEN_INSET, SPACING } from '@/tokens/layout';

interface SearchBarProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchBar({ query, onChange }: SearchBarProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      <View style={styles.field}>
        <TextField
          label="Search courses"
          isLabelHidden
          icon={isLargeText ? undefined : Search}
          placeholder={isLargeText ? 'Search' : 'Course, room or instructor'}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_NAME_LENGTH}
          value={query}
          onChangeText={onChange}
          trailing={
            query ? (
              <IconButton
                icon={X}
                label="Clear search"
                variant="plain"
                tone="muted"
                onPress={() => onChange('')}
              />
            ) : null
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_INSET,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  field: { flex: 1 },
});
