/** Compiles the iOS and Android bundles, and fails if either holds a module from dev/. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = '.build/phone';

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  },
);

for (const platform of ['ios', 'android']) {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  const devSources = projectSources.filter((source) => /(^|\/)dev\//.test(source));

  if (!projectSources.some((source) => source.endsWith('src/App.tsx'))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, nothing from dev/`);
}
