import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH } from '~/hooks/useContentWidth';

/** Fills a phone's width and is centered on a tablet. */
export function ContentColumn({ className, children }: Pick<ViewProps, 'className' | 'children'>) {
  return (
    <View className={clsx('w-full self-center', className)} style={{ maxWidth: MAX_CONTENT_WIDTH }}>
      {children}
    </View>
  );
}
