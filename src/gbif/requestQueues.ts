import PQueue from 'p-queue';

export type QueueName = 'facetSearch' | 'search' | 'lookup' | 'image';

export function createRequestQueues() {
  const queues: Record<QueueName, PQueue> = {
    // Facets are the most expensive searches, and GBIF limits all installations together.
    facetSearch: new PQueue({ concurrency: 2 }),
    // Eight requests cover the species rows of one phone screen in a single round trip.
    search: new PQueue({ concurrency: 8 }),
    lookup: new PQueue({ concurrency: 8 }),
    // GBIF asks bulk image downloads to use few connections.
    image: new PQueue({ concurrency: 2 }),
  };
  let pauseCount = 0;

  return {
    // p-queue's signal option calls throwIfAborted, which React Native's AbortSignal lacks.
    enqueue<Result>(queueName: QueueName, isBackground: boolean, task: () => Promise<Result>) {
      return queues[queueName].add(task, { priority: isBackground ? 0 : 1 });
    },

    /** Starts no task in any queue until this pause and all that overlap it have ended. */
    pause(durationMs: number): void {
      pauseCount += 1;
      Object.values(queues).forEach((queue) => queue.pause());
      setTimeout(() => {
        pauseCount -= 1;
        if (pauseCount === 0) Object.values(queues).forEach((queue) => queue.start());
      }, durationMs);
    },
  };
}
