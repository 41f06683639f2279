import {promisify} from 'node:util';
import express from 'express';
import {z} from 'zod';
import {definePublicRoute} from '../http/defineRoute.ts';
import {recordCallback} from './consentFlows.ts';
import {sendReturnPage} from './returnPage.ts';

const readFormText = promisify(express.text({type: 'urlencoded', limit: '32kb'}));

const callbackContract = {
  path: '/consent/:provider/callback',
  params: z.object({provider: z.string().regex(/^[a-z]{1,20}$/)}),
  responseContentTypes: ['text/html'],
};

export const consentRoutes = [
  definePublicRoute({
    ...callbackContract,
    method: 'get',
    operationId: 'receiveConsentRedirect',
    summary: "Receive a provider's redirect and lead back to the app",
    async handler({context, params, request, response}) {
      const {searchParams} = new URL(request.originalUrl, context.config.publicUrl);
      sendReturnPage(response, await recordCallback(context, params.provider, searchParams));
    },
  }),
  definePublicRoute({
    ...callbackContract,
    method: 'post',
    operationId: 'receiveConsentForm',
    summary: "Receive a provider's form post and lead back to the app",
    formBody: z.looseObject({state: z.string()}),
    async handler({context, params, request, response}) {
      await readFormText(request, response);
      const parameters = new URLSearchParams(request.body as string | undefined);
      sendReturnPage(response, await recordCallback(context, params.provider, parameters));
    },
  }),
];
