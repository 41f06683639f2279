import {describe, expect, it} from 'vitest';
import {parseConfig} from '../src/config.ts';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://user:password@database.example.com/slipstack',
  PORT: '8080',
  PUBLIC_URL: 'https://books.example.com/',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Slipstack <no-reply@example.com>',
  MEDIA_DIRECTORY: '/var/lib/slipstack',
  ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
};

describe('parseConfig', () => {
  it('runs the API and a worker with the seven required settings', () => {
    expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({
      port: 8080,
      publicUrl: 'https://books.example.com',
      processRole: 'all',
      trustedProxyCount: 0,
    });
  });

  it.each(Object.keys(REQUIRED_SETTINGS))('requires %s', name => {
    expect(() => parseConfig({...REQUIRED_SETTINGS, [name]: ''})).toThrow(`${name}: is required`);
  });

  it.each([
    ['ENCRYPTION_KEY', 'c2hvcnQ='],
    ['PUBLIC_URL', 'https://example.com/books'],
    ['SMTP_URL', 'http://user:password@example.com'],
    ['PORT', 'eighty'],
  ])('names an invalid %s without its value', (name, value) => {
    const parseInvalidConfig = () => parseConfig({...REQUIRED_SETTINGS, [name]: value});

    expect(parseInvalidConfig).toThrow(name);
    expect(parseInvalidConfig).not.toThrow(value);
  });
});
