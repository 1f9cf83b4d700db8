import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expoCli';

console.log(`
Preview, first launch           http://localhost:8082
Preview, sample diary           http://localhost:8082/?sample
Preview, sample diary, premium  http://localhost:8082/?sample&premium
Metro, for a development build  http://localhost:8081
Server                          http://localhost:3000/health
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    {
      name: 'metro',
      command: 'expo start apps/development-build --dev-client --port 8081',
      env: EXPO_ENVIRONMENT,
    },
    { name: 'preview', command: 'expo start apps/preview --port 8082', env: EXPO_ENVIRONMENT },
  ],
  { killOthersOn: ['failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});
