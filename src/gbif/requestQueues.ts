import PQueue from 'p-queue';

export type QueueName = 'facetSearch' | 'search' | 'vernacularNames' | 'taxon' | 'lookup' | 'image';

/** The times below are the benchmark's, for the first screen of Species at 750 kbit/s. */
export function createRequestQueues() {
  const queues: Record<QueueName, PQueue> = {
    // Facets are the most expensive searches, and GBIF limits all installations together.
    facetSearch: new PQueue({ concurrency: 2 }),
    // Eight requests cover the rows of one screen in a single round trip. Four take 0.4 s longer.
    search: new PQueue({ concurrency: 8 }),
    // Names are 11 KB and a profile is 6.6 KB. Limited to 3, they let the profiles finish first and
    // then use the link during the thumbnails' round trip: 3.3 s, against 3.9 s for 2, 3.5 s for 8.
    vernacularNames: new PQueue({ concurrency: 3 }),
    // A taxon is under 1 KB, so round trips dominate. A tie of 100 species takes three of them:
    // 4.3 s less than with 8, and 0.4 s more than with 50.
    taxon: new PQueue({ concurrency: 34 }),
    // Eight requests cover the dataset rows of one screen in a single round trip.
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
