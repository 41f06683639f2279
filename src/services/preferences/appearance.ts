import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/KeyValueStorage';
import {createPreference, type Preference} from './createPreference';

const appearanceSchema = z.enum(['system', 'light', 'dark']);

export type AppearanceSetting = z.infer<typeof appearanceSchema>;

export function createAppearancePreference(
  storage: KeyValueStorage,
): Preference<AppearanceSetting> {
  return createPreference(storage, {
    name: 'appearance',
    schema: appearanceSchema,
    defaultValue: 'system',
  });
}
