import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e/cluster',
  outputDir: '.build/playwright-cluster',
  // The tests share one cluster and inject faults into it. Files run in alphabetical order, so
  // deployment.spec.ts never meets a server that is still reconnecting to Redis.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 90_000 },
  // Each failure restarts the cluster and can take a whole timeout.
  maxFailures: 2,
  reporter: 'list',
});
