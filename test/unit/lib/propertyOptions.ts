/** The fixed seed makes every run generate the same inputs. */
export const PROPERTY_OPTIONS = { seed: 1758, numRuns: 500 };
