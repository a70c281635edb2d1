import { z } from 'zod';

/** A municipality as a form holds it. `geo` is present when it was just chosen from a search. */
export const regionChoiceSchema = z.object({
  id: z.string(),
  label: z.string(),
  geo: z.object({ lat: z.number(), lng: z.number() }).optional(),
});

export type RegionChoice = z.infer<typeof regionChoiceSchema>;

export function findRegionChoice(source: {
  regionId: string | null;
  region: string | null;
}): RegionChoice | null {
  return source.regionId && source.region ? { id: source.regionId, label: source.region } : null;
}
