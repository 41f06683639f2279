import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {getBearerToken} from '../auth/tokens.ts';
import {definePublicRoute} from '../http/defineRoute.ts';
import {consumeRateLimit} from '../http/rateLimit.ts';
import {createDocumentFromRequest} from '../uploads/createDocument.ts';
import {binaryFileSchema, idempotencyHeadersSchema} from '../uploads/multipart.ts';
import {uploadResultSchema} from '../uploads/routes.ts';
import {recordTokenUse, requireIntakeToken} from './tokens.ts';

const INTAKE_RATE_LIMIT = {name: 'intake', requestCount: 300, windowSeconds: 600};

const intakeFieldsSchema = z.object({source: z.enum(['extension', 'messaging'])});

export const intakeRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/intake',
    operationId: 'createIntakeDocument',
    summary: "Add a document to an intake token's workspace",
    securityScheme: 'intakeToken',
    headers: idempotencyHeadersSchema.partial(),
    multipartBody: intakeFieldsSchema.extend({files: z.array(binaryFileSchema)}),
    response: uploadResultSchema,
    async handler({context, headers, request, response}) {
      const token = await requireIntakeToken(context.database, getBearerToken(request));
      await consumeRateLimit(context.database, INTAKE_RATE_LIMIT, token.id);
      await recordTokenUse(context.database, token.id);
      return createDocumentFromRequest(context, {
        workspaceId: token.workspaceId,
        uploaderId: null,
        idempotencyKey: `intake:${token.id}:${headers['idempotency-key'] ?? randomUUID()}`,
        request,
        response,
        fieldsSchema: intakeFieldsSchema,
      });
    },
  }),
];
