import { format, parseISO } from 'date-fns';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { regionChoiceSchema } from '../regions';
import {
  buildLineSchema,
  buildOptionalTextSchema,
  buildRequiredSchema,
  buildTextSchema,
} from '../validation';

export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 500;
export const MAX_ADDRESS_LENGTH = 200;
export const SEARCH_RADII_KM = [50, 100, 200] as const;
export const AREA_RADII_KM = [1, 3, 5, 10] as const;

const FIRST_MEETING_HOUR = 6;
const LAST_MEETING_HOUR = 21;

export const joinRequestSchema = z.object({
  introduction: buildOptionalTextSchema(MAX_NOTE_LENGTH),
});

export const applicationSchema = z.object({
  region: buildRequiredSchema(regionChoiceSchema, 'unknown_region'),
  proposedName: buildLineSchema(MAX_NAME_LENGTH),
  description: buildTextSchema(MAX_DESCRIPTION_LENGTH),
  experience: buildTextSchema(MAX_DESCRIPTION_LENGTH),
});

export const villaSchema = z.object({
  name: buildLineSchema(MAX_NAME_LENGTH),
  description: buildTextSchema(MAX_DESCRIPTION_LENGTH),
  region: regionChoiceSchema,
  geo: z.object({ lat: z.number(), lng: z.number() }),
  areaRadiusKm: z.number(),
});

/** The date and time are the device's; `startsAt` is the instant that they name. */
export const meetingSchema = z
  .object({
    title: buildLineSchema(MAX_NAME_LENGTH),
    date: buildRequiredSchema(z.string(), 'required'),
    time: z.string(),
    address: buildLineSchema(MAX_ADDRESS_LENGTH),
    notes: buildOptionalTextSchema(MAX_NOTE_LENGTH),
  })
  .transform(({ date, time, ...details }) => ({
    ...details,
    startsAt: parseISO(`${date}T${time}`).toISOString(),
  }))
  .refine(({ startsAt }) => Date.parse(startsAt) > Date.now(), {
    path: ['date'],
    message: 'meeting_in_past',
  });

export function splitInstant(instant: string): { date: string; time: string } {
  const moment = parseISO(instant);
  return { date: format(moment, 'yyyy-MM-dd'), time: format(moment, 'HH:mm') };
}

/** Each half hour of the day, and `currentTime`, which another time zone may put outside them. */
export function listMeetingTimes(currentTime: string): string[] {
  const times = new Set([currentTime]);
  for (let hour = FIRST_MEETING_HOUR; hour <= LAST_MEETING_HOUR; hour++) {
    const prefix = String(hour).padStart(2, '0');
    times.add(`${prefix}:00`).add(`${prefix}:30`);
  }
  return [...times].sort();
}
