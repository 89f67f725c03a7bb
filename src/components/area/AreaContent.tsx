import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AreaBanner } from './AreaBanner';
import { AreaFailure } from './AreaFailure';

import { ContentColumn } from '~/components/ui/ContentColumn';
import type { AreaResult, AreaSnapshot } from '~/hooks/useAreaResult';
import type { SearchQuery } from '~/lib/searchQuery';

interface AreaContentProps<TData> {
  result: AreaResult<TData>;
  skeleton: ReactNode;
  /** Renders data that has arrived, including its empty state. */
  children: (snapshot: AreaSnapshot<TData>) => ReactNode;
}

/**
 * A list mounts again, at its top, for other criteria. The center is left out, so that a new fix a
 * few meters away keeps the scroll position.
 */
function getListKey({ radiusMeters, group, filters }: SearchQuery): string {
  return JSON.stringify([radiusMeters, group, filters]);
}

/** Renders a tab's loading, error and offline states, or its data under the matching banner. */
export function AreaContent<TData>({ result, skeleton, children }: AreaContentProps<TData>) {
  const { loadState, snapshot } = result;
  const hasFailed = loadState === 'error' || loadState === 'offline';
  const placeholder = hasFailed ? <AreaFailure result={result} /> : skeleton;

  return (
    <View className="flex-1 bg-background">
      <ContentColumn className="flex-1">
        <AreaBanner result={result} />
        {snapshot ? (
          <Fragment key={getListKey(snapshot.searchQuery)}>{children(snapshot)}</Fragment>
        ) : (
          placeholder
        )}
      </ContentColumn>
    </View>
  );
}
