import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import {serverEventSchema} from '../events/schemas.ts';
import {getSuccessStatus, type RouteContract} from './defineRoute.ts';
import {problemSchema} from './problems.ts';

function describeRequestContent(route: RouteContract): ZodOpenApiContentObject | undefined {
  if (route.multipartBody) {
    return {'multipart/form-data': {schema: route.multipartBody}};
  }
  if (route.formBody) {
    return {'application/x-www-form-urlencoded': {schema: route.formBody}};
  }
  return route.body && {'application/json': {schema: route.body}};
}

function describeResponseContent(route: RouteContract): ZodOpenApiContentObject | undefined {
  if (route.response) {
    return {'application/json': {schema: route.response}};
  }
  const binaryContent = {schema: {type: 'string', format: 'binary'}} as const;
  return (
    route.responseContentTypes &&
    Object.fromEntries(route.responseContentTypes.map(type => [type, binaryContent]))
  );
}

function describeOperation(route: RouteContract): ZodOpenApiOperationObject {
  const requestContent = describeRequestContent(route);
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: route.path.split('/').slice(1, 2),
    security: route.securityScheme ? [{[route.securityScheme]: []}] : [],
    requestParams: {
      ...(route.params && {path: route.params}),
      ...(route.query && {query: route.query}),
      ...(route.headers && {header: route.headers}),
    },
    requestBody: requestContent && {required: true, content: requestContent},
    responses: {
      [getSuccessStatus(route)]: {description: 'Success', content: describeResponseContent(route)},
      default: {$ref: '#/components/responses/Problem'},
    },
  };
}

export function createOpenApiDocument(routes: RouteContract[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method]: describeOperation(route)};
  }
  return createDocument({
    openapi: '3.1.0',
    info: {title: 'Slipstack API', version: '1.0.0'},
    paths,
    components: {
      schemas: {ServerEvent: serverEventSchema},
      responses: {
        Problem: {
          description: 'Failure',
          content: {'application/problem+json': {schema: problemSchema}},
        },
      },
      securitySchemes: {
        sessionToken: {type: 'http', scheme: 'bearer'},
        intakeToken: {type: 'http', scheme: 'bearer'},
      },
    },
  });
}
