import {z} from 'zod';

/** Validates a typed e-mail address, with messages for users. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address.')
  .pipe(z.email('Enter an email address such as name@company.com.'));
