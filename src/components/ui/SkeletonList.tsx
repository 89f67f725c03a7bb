import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface SkeletonListProps {
  rowCount: number;
  header?: ReactNode;
  /** One skeleton row. */
  children: ReactNode;
}

/** Repeats a skeleton row, and reads as one progress indicator. */
export function SkeletonList({ rowCount, header, children }: SkeletonListProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('state.loading')}
      className="shrink overflow-hidden"
    >
      {header}
      {range(rowCount).map((index) => (
        <View key={index}>{children}</View>
      ))}
    </View>
  );
}
