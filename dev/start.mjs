import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

const EXPO_PORT = 8081;
// Offline mode hides the Expo account, which Expo Go requires on an iPhone.
const hostOption = process.argv.includes('--online') ? '--lan' : '--offline';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

console.log(`
In a browser: http://localhost:${EXPO_PORT}
On a phone:   join this computer's network and open exp://${lanAddress ?? '<its address>'}:${EXPO_PORT} in Expo Go
              (an iPhone needs an Expo account: see docs/phone-build.md)
`);

const { commands, result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    // Only Expo is attached to the terminal, which its QR code and keyboard shortcuts need.
    {
      name: 'app',
      command: `npm run --silent start --workspace dev -- ${hostOption} --port ${EXPO_PORT}`,
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefix: 'name' },
);

// A signal sent to npm alone ends only the shell between npm and this process, which is then orphaned.
const parentPid = process.ppid;
setInterval(() => {
  if (process.ppid !== parentPid) {
    commands.forEach((command) => command.kill());
  }
}, 500).unref();

result.catch(() => {
  process.exitCode = 1;
});
