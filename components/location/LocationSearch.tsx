import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import townListAsset from '@/assets/map/towns.tsv';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useIsLargeText } from '@/components/ui/theme';
import { useAssetText } from '@/core/useAssetText';
import { formatPlace } from '@/domains/location/geography';
import { parseLocationText } from '@/domains/location/parseLocationText';
import type { Place } from '@/domains/location/schema';
import { SCREEN_INSET, SPACING } from '@/tokens/layout';

import { CurrentPositionRow } from './CurrentPositionRow';
import { listSearchSections, type SearchOptions } from './searchSections';

const FIELD_LABEL = 'Town, coordinates or map link';

const TEXT_ERRORS = {
  shortLink:
    'Short share links hold no coordinates. Open the link in a browser, then copy its full address.',
  linkWithoutCoordinates:
    'This link holds no coordinates. Drop a pin in your maps app and copy its coordinates.',
  outOfRange: 'Latitude comes first, from −90 to 90. Longitude is from −180 to 180.',
  tooLong: 'This is too long. Paste one link or one pair of coordinates.',
  found: undefined,
  plainText: undefined,
};

export function LocationSearch({ value, ...options }: SearchOptions & { value: Place | null }) {
  const { onChoose, onOpenMap } = options;
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  const townList = useAssetText(townListAsset);
  const parsedText = parseLocationText(query);
  const isSearching = query.trim() !== '';
  const sections = listSearchSections(
    query,
    parsedText,
    townList.status === 'loaded' ? townList.text : '',
    options,
  );

  const shortcuts = (
    <>
      {value && (
        <ListRow
          icon={MapPin}
          title={formatPlace(value)}
          subtitle="Move or rename"
          onPress={() => onOpenMap({ place: value })}
        />
      )}
      <CurrentPositionRow
        onFound={(position) => onOpenMap({ place: { ...position, placeName: null } })}
      />
      <ListRow icon={MapIcon} title="Choose on the map" onPress={() => onOpenMap({})} />
      {value && (
        <ListRow
          icon={MapPinOff}
          title="Remove location"
          isDestructive
          hasChevron={false}
          onPress={() => onChoose(null)}
        />
      )}
    </>
  );
  const searchNotice = (
    <View style={styles.notice}>
      {townList.status === 'failed' && (
        <Banner
          tone="danger"
          title="Couldn’t open the list of towns"
          action={{ label: 'Try again', onPress: townList.retry }}
        />
      )}
      {townList.status === 'loaded' && sections.length === 0 && (
        <Banner
          title="No town or location found"
          message="Search knows towns, but not streets or buildings. Find the building in your maps app, then paste its link or coordinates here."
        />
      )}
    </View>
  );

  return (
    <>
      <View style={styles.field}>
        <TextField
          label={FIELD_LABEL}
          isLabelHidden
          placeholder={isLargeText ? 'Town or link' : FIELD_LABEL}
          icon={Search}
          value={query}
          onChangeText={setQuery}
          error={TEXT_ERRORS[parsedText.status]}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          trailing={
            query !== '' && (
              <IconButton
                icon={X}
                label="Clear"
                variant="plain"
                tone="muted"
                onPress={() => setQuery('')}
              />
            )
          }
        />
      </View>
      <SectionList
        sections={sections}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={isSearching ? null : shortcuts}
        ListFooterComponent={isSearching && parsedText.status === 'plainText' ? searchNotice : null}
        renderSectionHeader={({ section }) => (
          <View style={styles.notice}>
            <SectionTitle>{section.title}</SectionTitle>
          </View>
        )}
        renderItem={({ item }) => <ListRow {...item} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_INSET, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SCREEN_INSET - SPACING.lg },
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
