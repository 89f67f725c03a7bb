import { z } from 'zod';

const SCENARIOS = [
  'offline',
  'busy',
  'slow',
  'hang',
  'no-fix',
  'location-disabled',
  'inaccurate',
  'no-map-key',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

const previewParametersSchema = z.object({
  latitude: z.coerce.number().min(-90).max(90).optional(),
  longitude: z.coerce.number().min(-180).max(180).optional(),
  permission: z.enum(['granted', 'denied', 'undetermined']).default('granted'),
  scenario: z.enum(SCENARIOS).optional(),
});
export type PreviewParameters = z.infer<typeof previewParametersSchema>;

export function parsePreviewParameters(queryString: string): PreviewParameters {
  const values = Object.fromEntries(new URLSearchParams(queryString));
  const result = previewParametersSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid URL parameters ${queryString}\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
