import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

/** A block that holds the geometry of content that is loading. */
export function Skeleton({ className, style }: Pick<ViewProps, 'className' | 'style'>) {
  return <View testID="skeleton" className={clsx('bg-divider', className)} style={style} />;
}
