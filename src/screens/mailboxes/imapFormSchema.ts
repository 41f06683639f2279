import {z} from 'zod';

export const SSL_PORT = '993';
export const STARTTLS_PORT = '143';

export const imapFormSchema = z.object({
  user: z
    .string()
    .trim()
    .min(1, 'Enter your username. It’s usually your email address.')
    .max(254, 'That username is too long.'),
  password: z.string().min(1, 'Enter your password.').max(1024, 'That password is too long.'),
  host: z
    .string()
    .trim()
    // Providers' help pages often give the server as a URL.
    .overwrite(host => host.replace(/^[a-z]+:\/\/|\/$/gi, ''))
    .regex(
      /^([^\s/@:]{1,253}|[\da-f]*:[\da-f]*:[\da-f:.]+)$/i,
      'Enter just the server’s name, such as imap.example.com.',
    ),
  port: z
    .string()
    .trim()
    .refine(
      port => /^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= 65_535,
      'Enter a port from 1 to 65535. It’s usually 993.',
    )
    .transform(Number),
  useSsl: z.boolean(),
});
