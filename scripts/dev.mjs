// Each process prints its own address, and the server also prints the test logins.
import concurrently from 'concurrently';

const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    {
      name: 'metro',
      command: 'npm start --silent -- --no-interactive',
      env: { TILIM_API_URL: apiUrl },
    },
    { name: 'preview', command: 'npm run --silent preview', env: { VITE_API_URL: apiUrl } },
  ],
  { killOthersOn: ['failure'], padPrefix: true, prefixColors: ['yellow', 'blue', 'green'] },
);

// The process that failed has printed the cause.
result.catch(() => {
  process.exitCode = 1;
});
