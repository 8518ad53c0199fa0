import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayState } from '../overlayStore';

/** Renders sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const hasOpenSheet = useOverlayState((state) => state.sheetIds.length > 0);
  return (
    <PortalProvider>
      {/* Without collapsable, a change of aria-hidden would unflatten the view and re-parent the native screens. */}
      <View collapsable={false} aria-hidden={hasOpenSheet} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </PortalProvider>
  );
}
