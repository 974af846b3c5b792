import { z } from 'zod';

export const ACCENT_NAMES = ['violet', 'blue', 'teal', 'green', 'orange', 'pink'];
export const SEEK_STEPS_SEC = [5, 10, 15, 30, 60];
export const RESUME_THRESHOLDS_SEC = [10, 30, 60, 120, 300];

const languageCode = z.string().regex(/^[a-z]{2,3}$/);

/** Every setting, with its allowed values and its default. */
export const settingsSchema = z.object({
  hasOnboarded: z.boolean().default(false),
  theme: z.enum(['system', 'dark', 'light']).default('system'),
  accent: z.enum(ACCENT_NAMES).default('violet'),
  defaultSpeed: z.number().min(0.5).max(2).multipleOf(0.25).default(1),
  seekStepSec: z.literal(SEEK_STEPS_SEC).default(10),
  resumeThresholdSec: z.literal(RESUME_THRESHOLDS_SEC).default(30),
  metadataLanguage: languageCode.default('en'),
  preferredAudioLanguage: languageCode.nullable().default(null),
  preferredSubtitleLanguage: languageCode.nullable().default(null),
  subtitleSize: z.enum(['small', 'medium', 'large', 'huge']).default('medium'),
  subtitleBackground: z.enum(['none', 'translucent', 'solid']).default('translucent'),
  autoplayNext: z.boolean().default(true),
  backgroundAudio: z.boolean().default(true),
  syncEnabled: z.boolean().default(true),
  downloadOnWifiOnly: z.boolean().default(true),
  notifyOnDownload: z.boolean().default(false),
  systemSearchEnabled: z.boolean().default(true),
});

/** @typedef {z.infer<typeof settingsSchema>} Settings */

export const DEFAULT_SETTINGS = settingsSchema.parse({});
