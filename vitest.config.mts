import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// A zone with daylight saving time, so that tests do not depend on the machine's zone.
process.env.TZ = 'Europe/Paris';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: { include: ['{src,dev}/**/*.test.ts'], testTimeout: 30_000 },
});
