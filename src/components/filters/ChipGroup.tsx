import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionCaption } from '~/components/ui/SectionCaption';

interface ChipGroupProps {
  title: string;
  role: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ title, role, children }: ChipGroupProps) {
  return (
    <>
      <SectionCaption variant="inline" title={title} />
      <View role={role} aria-label={title} className="flex-row flex-wrap gap-x-2">
        {children}
      </View>
    </>
  );
}
