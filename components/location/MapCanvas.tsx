import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import pageAsset from '@/assets/map/page.html';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { createStyles, useColors } from '@/components/ui/theme';
import { useServices } from '@/core/services/context';
import type { Coordinates } from '@/core/services/deviceLocation';
import type { WebViewHandle } from '@/core/services/webView';
import { useAssetText } from '@/core/useAssetText';
import {
  type MapContent,
  mapPageMessageSchema,
  type MapScene,
} from '@/domains/location/mapMessages';

import { createMapTheme } from './mapTheme';

interface MapCanvasProps {
  content: MapContent;
  accessibilityLabel: string;
  onCoursesPress?: (courseIds: string[]) => void;
  onPositionPress?: (position: Coordinates) => void;
}

/** The offline map page. It fills its parent and draws `content`. */
export function MapCanvas({ content, accessibilityLabel, ...handlers }: MapCanvasProps) {
  const styles = useStyles();
  const { WebView } = useServices();
  const page = useAssetText(pageAsset);
  const webViewRef = useRef<WebViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);

  const theme = createMapTheme(useColors(), useWindowDimensions().fontScale);
  const sceneMessage = JSON.stringify({ ...content, theme } satisfies MapScene);

  useEffect(() => {
    if (loadCount > 0) webViewRef.current?.postMessage(sceneMessage);
  }, [loadCount, sceneMessage]);

  function handleMessage(text: string) {
    const message = mapPageMessageSchema.parse(JSON.parse(text));
    if (message.type === 'ready') setLoadCount((count) => count + 1);
    else if (message.type === 'coursesPressed') handlers.onCoursesPress?.(message.courseIds);
    else handlers.onPositionPress?.({ lat: message.lat, lng: message.lng });
  }

  if (page.status === 'failed') {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={MapIcon}
          tone="danger"
          title="Couldn’t open the map"
          message="Your locations are safe. Free up some storage on your phone and try again."
        >
          <Button label="Try again" variant="tinted" onPress={page.retry} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <View style={styles.frame}>
      {page.status === 'loaded' && (
        <WebView
          ref={webViewRef}
          html={page.text}
          accessibilityLabel={accessibilityLabel}
          onMessage={handleMessage}
        />
      )}
      {loadCount === 0 && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState label="Opening the map" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
