import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import type {TestMember} from './factories.ts';

/** Returns a JPEG that is stored as 40 × 20 pixels and displayed as 20 × 40. */
export function createChatImage() {
  return sharp({create: {width: 40, height: 20, channels: 3, background: 'teal'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
}

export function sendChatMessage(
  {api, workspaceId}: Pick<TestMember, 'api' | 'workspaceId'>,
  text: string,
  {idempotencyKey = randomUUID(), image}: {idempotencyKey?: string; image?: Buffer} = {},
) {
  const request = api
    .post('/chat')
    .query({workspaceId})
    .set('Idempotency-Key', idempotencyKey)
    .field('text', text);
  return image ? request.attach('image', image, 'photo.jpg') : request;
}

export async function listChatTexts({api, workspaceId}: TestMember) {
  const {body} = await api.get('/chat').query({workspaceId}).expect(200);
  return body.items.map((message: {text: string}) => message.text);
}
