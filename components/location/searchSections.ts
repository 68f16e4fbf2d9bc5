import BuildingIcon from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';

import type { ListRowProps } from '@/components/ui/ListRow';
import { formatList } from '@/core/text';
import type { Building, CourseRooms } from '@/domains/location/buildings';
import { formatCoordinates, formatPlace } from '@/domains/location/geography';
import type { PickerStart } from '@/domains/location/mapContent';
import type { LocationTextResult } from '@/domains/location/parseLocationText';
import type { Place } from '@/domains/location/schema';
import { createSearchKey, searchTowns } from '@/domains/location/townList';

export interface SearchOptions {
  buildings: Building<CourseRooms>[];
  onChoose: (place: Place | null) => void;
  onOpenMap: (start: PickerStart) => void;
}

interface SearchSection {
  title: string;
  data: ListRowProps[];
}

/** The picker's results for `query`. An empty query lists the locations already used. */
export function listSearchSections(
  query: string,
  parsedText: LocationTextResult,
  townList: string,
  { buildings, onChoose, onOpenMap }: SearchOptions,
): SearchSection[] {
  if (parsedText.status === 'found') {
    const place = { ...parsedText.coordinates, placeName: parsedText.placeName };
    const row = {
      icon: MapPin,
      title: formatPlace(place),
      subtitle: place.placeName && formatCoordinates(place),
      onPress: () => onOpenMap({ place }),
    };
    return [{ title: 'Exact position', data: [row] }];
  }
  if (parsedText.status !== 'plainText') return [];

  const queryKey = createSearchKey(query);
  const buildingRows = buildings
    .filter(({ place }) => createSearchKey(place.placeName ?? '').includes(queryKey))
    .map(({ place, members }) => ({
      icon: BuildingIcon,
      title: formatPlace(place),
      subtitle: formatList(
        members.map(({ course }) => course.name),
        2,
      ),
      hasChevron: false,
      onPress: () => onChoose(place),
    }));
  const townRows = searchTowns(townList, query).map((town) => ({
    icon: Signpost,
    title: town.name,
    subtitle: town.region,
    onPress: () => onOpenMap({ town }),
  }));
  return [
    { title: 'Already used', data: buildingRows },
    { title: 'Towns', data: townRows },
  ].filter(({ data }) => data.length > 0);
}
