import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module.js';
import { apiErrorSchema } from './common/api-error.js';

/** Returns the OpenAPI document of the controllers. Preview mode creates no provider, so it needs no database. */
export async function createOpenApiDocument() {
  const app = await NestFactory.create(
    AppModule.register({ config: {}, adapters: {} }),
    new FastifyAdapter(),
    {
      preview: true,
      logger: false,
      abortOnError: false,
    },
  );
  const baseDocument = new DocumentBuilder()
    .setTitle('Kinora API')
    .setDescription('Accounts, sync, devices and entitlements.')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({ status: 'default', description: 'Any failure.', standardSchema: apiErrorSchema })
    .build();
  return SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
}
