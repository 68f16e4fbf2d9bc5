import { type PropsWithChildren, useCallback, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { createRequiredContext } from '@/core/requiredContext';

const [OpenSheetIdsContext, useOpenSheetIds] = createRequiredContext<string[]>('OpenSheetIds');
const [RegisterSheetContext, useRegisterSheet] =
  createRequiredContext<(id: string) => () => void>('RegisterSheet');

/** Draws sheets above its children, and hides those from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const registerSheet = useCallback((id: string) => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <OpenSheetIdsContext value={openIds}>
        <Portal.Host>
          <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </OpenSheetIdsContext>
    </RegisterSheetContext>
  );
}

/** Registers the calling sheet unless `isHidden`, and tells whether another sheet is open above it. */
export function useIsSheetCovered(isHidden: boolean): boolean {
  const id = useId();
  const registerSheet = useRegisterSheet();
  const openIds = useOpenSheetIds();
  useEffect(() => {
    if (!isHidden) return registerSheet(id);
  }, [id, isHidden, registerSheet]);
  return openIds.includes(id) && openIds.at(-1) !== id;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
