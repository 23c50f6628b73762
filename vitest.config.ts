import { defineConfig } from 'vitest/config';

const SUITES = ['reference', 'system'];

const project = (name: string, include: string[], exclude: string[] = []) => ({
  test: { name, include, exclude: ['**/node_modules/**', ...exclude], testTimeout: 60_000, hookTimeout: 60_000 },
});

export default defineConfig({
  test: {
    projects: [
      project(
        'unit',
        ['{core,server,app/src}/**/*.test.ts'],
        SUITES.map((suite) => `**/*.${suite}.test.ts`),
      ),
      // These run the built program, as an operator does.
      project('system', ['server/**/*.system.test.ts']),
      // These read providers' specifications and recordings from REFERENCE_DIR.
      project('reference', process.env.REFERENCE_DIR ? ['{core,server,app/src}/**/*.reference.test.ts'] : []),
    ],
  },
});
