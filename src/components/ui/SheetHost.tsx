import { PortalProvider } from '@gorhom/portal';
import { createContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';

export const SetSheetOpenContext = createContext<(isOpen: boolean) => void>(() => undefined);

/** Draws the open Sheet above `children`, and hides them from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <SetSheetOpenContext value={setIsSheetOpen}>
      <PortalProvider>
        {/* A flattened view would move the native screens to a new parent when it is hidden. */}
        <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </SetSheetOpenContext>
  );
}
