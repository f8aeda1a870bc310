import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// Tests do not depend on the machine's locale or time zone. This zone has daylight saving time.
process.env.LC_ALL = 'en_GB.UTF-8';
process.env.TZ = 'Europe/Paris';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: { include: ['{src,dev}/**/*.test.ts'], testTimeout: 30_000 },
});
