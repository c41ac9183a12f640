// Starts the dev server and the app's dev entry. PORT sets the server's port, and arguments go to
// `expo start`: npm run dev -- --port 8082

import { createConcurrently } from 'concurrently';

// Unlike `concurrently`, this does not repeat the terminal's SIGINT, which would abort the server's
// shutdown.
const { commands, result } = createConcurrently(
  [
    { name: 'server', command: 'poetry -C server run python -m dev' },
    {
      name: 'app',
      command: 'expo start dev --dev-client {@}',
      env: { EXPO_PUBLIC_API_PORT: process.env.PORT },
    },
  ],
  // Expo prints its QR code and reads keys only when it has the terminal to itself.
  { raw: true, additionalArguments: process.argv.slice(2), successCondition: 'command-app' },
);
const [server, app] = commands;

server?.close.subscribe(({ exitCode, killed }) => {
  if (killed || exitCode === 0) return;
  console.error(
    '\nThe server is not running, so the app works offline: no weather, sign-in or sync.\n' +
      'It needs PostgreSQL, a free port and its packages (poetry -C server install).\n',
  );
});
// When Expo reads Ctrl+C as a key, the server receives no signal from the terminal.
app?.close.subscribe(() => server?.kill('SIGTERM'));

await result.catch(() => {
  process.exitCode = 1;
});
