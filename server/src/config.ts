import { z } from 'zod';

import { formatIssues } from './validation.js';

const requiredSetting = z.string({ error: 'Setting is required' });

function isDatabaseUrl(url: string): boolean {
  // Unlike `URL`, pg accepts a user without a host, for a Unix socket.
  return /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@localhost/'));
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredSetting.refine(
    isDatabaseUrl,
    'Expected a postgres:// URL with a percent-encoded password',
  ),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  PORT: requiredSetting.pipe(z.coerce.number<string>().int().min(0).max(65_535)),
  HOST: z.string().optional(),
  MEDIA_DIRECTORY: requiredSetting,
  SMS_GATEWAY_URL: requiredSetting
    // `fetch` rejects a URL with credentials, and quotes them in its error.
    .refine((url) => !/\/\/[^/?]*@/.test(url), 'Expected no credentials in the URL; use SMS_GATEWAY_TOKEN')
    .pipe(z.url({ protocol: /^https?$/ })),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  CODE_LIMIT_PER_PHONE: z.coerce.number().int().min(1).default(5),
  CODE_LIMIT_PER_ADDRESS: z.coerce.number().int().min(1).default(60),
});

/** Throws an error that names each missing or invalid setting. An empty variable counts as unset. */
export function loadConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    throw new Error(`Invalid settings. ${formatIssues(result.error)}`);
  }
  return result.data;
}
