import { expect, it } from 'vitest';

import { loadConfig, serverConfigSchema } from './config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://equistre@database.example/equistre',
  PORT: '8080',
  MEDIA_DIRECTORY: '/var/lib/equistre/media',
  SMS_GATEWAY_URL: 'https://sms.example/send',
};

it('applies the defaults of the optional settings', () => {
  const config = loadConfig(serverConfigSchema, REQUIRED_SETTINGS);

  expect(config).toEqual({
    ...REQUIRED_SETTINGS,
    PORT: 8080,
    TRUST_PROXY: 0,
    CODE_LIMIT_PER_PHONE: 5,
    CODE_LIMIT_PER_ADDRESS: 60,
  });
});

it.each(Object.keys(REQUIRED_SETTINGS))('reports an empty %s as missing', (name) => {
  const environment = { ...REQUIRED_SETTINGS, [name]: '' };

  expect(() => loadConfig(serverConfigSchema, environment)).toThrow(`${name}: Setting is required`);
});

it.each([
  ['DATABASE_URL', 'localhost'],
  ['DATABASE_URL', 'postgres://equistre:pass#word@database.example/equistre'],
  ['PORT', '70000'],
  ['SMS_GATEWAY_URL', 'ftp://sms.example'],
  ['SMS_GATEWAY_URL', 'https://user:password@sms.example'],
  ['TRUST_PROXY', 'true'],
  ['CODE_LIMIT_PER_PHONE', '0'],
])('names %s when it is %s', (name, value) => {
  expect(() => loadConfig(serverConfigSchema, { ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
});

it('accepts a DATABASE_URL that has a socket directory and no host', () => {
  const DATABASE_URL = 'postgres://equistre@/equistre?host=/run/postgresql';

  const config = loadConfig(serverConfigSchema, { ...REQUIRED_SETTINGS, DATABASE_URL });

  expect(config).toMatchObject({ DATABASE_URL });
});
