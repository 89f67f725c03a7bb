import {
  QueryObserver,
  type QueryClient,
  type QueryKey,
  type QueryObserverOptions,
  type QueryObserverResult,
} from '@tanstack/react-query';

/**
 * Resolves to a query's data, from the cache when it is fresh. Unlike `queryClient.query`, it holds
 * an observer: the request survives a row that unmounts, and is cancelled by `signal` only when no
 * other observer needs it.
 */
export function observeQuery<TData, TKey extends QueryKey>(
  queryClient: QueryClient,
  options: QueryObserverOptions<TData, Error, TData, TData, TKey>,
  signal: AbortSignal,
): Promise<TData> {
  return new Promise((resolve, reject) => {
    const observer = new QueryObserver(queryClient, options);

    function stopObserving() {
      signal.removeEventListener('abort', handleAbort);
      observer.destroy();
    }

    function handleAbort() {
      stopObserving();
      reject(new Error(`Observation of query ${JSON.stringify(options.queryKey)} was aborted`));
    }

    function handleResult(result: QueryObserverResult<TData>) {
      if (result.isFetching || result.isPending) return;
      stopObserving();
      if (result.isError) reject(result.error);
      else resolve(result.data);
    }

    if (signal.aborted) return handleAbort();
    signal.addEventListener('abort', handleAbort);
    observer.subscribe(handleResult);
    handleResult(observer.getCurrentResult());
  });
}
