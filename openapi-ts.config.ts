import {defineConfig} from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    '@hey-api/typescript',
    {name: '@hey-api/client-axios', throwOnError: true},
    // Each store has its own client, so operations take it as an argument.
    {name: '@hey-api/sdk', client: false},
  ],
});
