import { z } from 'zod';

const FIRST_FILM_YEAR = 1878;

/** What the viewer may enter under Fix match. The messages are shown beside the fields. */
export const titleEditSchema = z.object({
  kind: z.enum(['movie', 'series', 'video']),
  name: z.string().trim().min(1, 'Enter a name').max(200, 'Use at most 200 characters'),
  year: z
    .int('Enter a year like 2021')
    .min(FIRST_FILM_YEAR, 'Enter a year like 2021')
    .max(2100, 'Enter a year like 2021')
    .nullable()
    .default(null),
  seasonNumber: z
    .int('Enter a season number')
    .min(0, 'Use 0 for specials')
    .max(9999, 'Enter a season number')
    .nullable()
    .default(null),
  episodeNumber: z
    .int('Enter an episode number')
    .min(0, 'Enter an episode number')
    .max(99999, 'Enter an episode number')
    .nullable()
    .default(null),
});
