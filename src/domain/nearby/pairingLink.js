import { z } from 'zod';

import { AppError } from '../AppError';

const PROTOCOL_VERSION = '1';

/** Private, link-local and loopback IPv4 ranges. */
const LOCAL_ADDRESS_PATTERN =
  /^(10\.|127\.|169\.254\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.)/;

export const MAX_DEVICE_NAME_LENGTH = 60;

export const deviceNameSchema = z.string().min(1).max(MAX_DEVICE_NAME_LENGTH);
export const portSchema = z.number().int().min(1).max(65535);

/** A link can come from any web page, so it may point only into the local network. */
const invitationSchema = z.object({
  host: z.ipv4().regex(LOCAL_ADDRESS_PATTERN),
  port: z.coerce.number().pipe(portSchema),
  name: deviceNameSchema,
  secret: z.string().regex(/^[0-9a-f]{64}$/),
});

/** @typedef {z.infer<typeof invitationSchema>} PairingInvitation */

/** Returns the `kinora://pair` link that the QR code holds. */
export function formatPairingLink({ host, port, name, secret }) {
  const encodedName = encodeURIComponent(name);
  return `kinora://pair?v=${PROTOCOL_VERSION}&host=${host}&port=${port}&name=${encodedName}&secret=${secret}`;
}

/**
 * Validates the query parameters of a pairing link.
 *
 * @returns {PairingInvitation}
 * @throws {AppError} `pairingVersionUnsupported` or `pairingLinkInvalid`
 */
export function parsePairingParameters(parameters = {}) {
  if (parameters.v !== undefined && parameters.v !== PROTOCOL_VERSION) {
    throw new AppError('pairingVersionUnsupported', `Unsupported pairing link: v=${parameters.v}`);
  }
  const result = invitationSchema.safeParse(parameters);
  if (!result.success) {
    const field = result.error.issues[0].path[0];
    throw new AppError('pairingLinkInvalid', `Invalid pairing link: field=${field}`);
  }
  return result.data;
}
