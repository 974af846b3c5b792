import { z } from 'zod';
import { ApiError, createValidationError } from '../dist/common/api-error.js';
import { emailSchema } from '../dist/common/schemas.js';
import { expireEntitlement } from './databases.js';

const addressSchema = z.object({ email: emailSchema });

const idTokenRequestSchema = addressSchema.extend({
  provider: z.enum(['apple', 'google']),
  nonce: z.string(),
  subject: z.string().optional(),
  emailVerified: z.boolean().default(true),
});

function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw createValidationError(error.issues);
  return data;
}

/** Adds the unauthenticated /dev routes, through which the app's dev entry and tests sign in. */
export function registerDevRoutes(fastify, { mailer, identityProvider, databaseUrl }) {
  fastify.get('/dev/code', async (request) => {
    const { email } = parseInput(addressSchema, request.query);
    const code = mailer.getLastCode(email);
    if (!code) throw new ApiError(404, 'notFound', `No code was sent: email=${email}`);
    return { code };
  });

  fastify.post('/dev/id-token', async (request) => {
    const { provider, email, nonce, subject, emailVerified } = parseInput(idTokenRequestSchema, request.body);
    const claims = { sub: subject ?? email, email, email_verified: emailVerified, nonce };
    return { idToken: await identityProvider.signIdToken(provider, claims) };
  });

  fastify.post('/dev/expire-entitlement', async (request, reply) => {
    await expireEntitlement(databaseUrl, parseInput(addressSchema, request.body).email);
    return reply.status(204).send();
  });
}
