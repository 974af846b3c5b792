import { z } from 'zod';
import { apiErrorSchema } from '../common/api-error.js';
import { createTextSchema, timestampSchema } from '../common/schemas.js';

export const deviceIdSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);

export const deviceParametersSchema = z.object({ id: deviceIdSchema });

export const newDeviceSchema = z
  .object({ id: deviceIdSchema, name: createTextSchema(100), platform: createTextSchema(20) })
  .meta({ id: 'NewDevice' });

const deviceSchema = newDeviceSchema
  .extend({
    linkedAt: timestampSchema,
    lastSeenAt: timestampSchema,
    isCurrent: z.boolean(),
    isPaused: z.boolean().describe("The device is past the tier's limit and cannot sync."),
  })
  .meta({ id: 'Device' });

export const deviceListSchema = z
  .object({ devices: z.array(deviceSchema), deviceLimit: z.int() })
  .meta({ id: 'DeviceList' });

export const deviceLimitErrorSchema = apiErrorSchema
  .extend({ ...deviceListSchema.shape, code: z.literal('deviceLimitReached'), unlinkToken: z.string() })
  .meta({ id: 'DeviceLimitError' });
