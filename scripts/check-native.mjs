// Builds what can be built for phones without their SDKs: Hermes bundles, and the native projects.
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP, expo } from './expo.mjs';

const PLATFORMS = ['ios', 'android'];
const RELEASE = { EXPO_PUBLIC_API_URL: 'https://toyback.example' };
const read = (path) => readFileSync(join(APP, path), 'utf8');

const out = mkdtempSync(join(tmpdir(), 'toyback-native-'));
expo(['export', ...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--output-dir', out], RELEASE);
for (const platform of PLATFORMS) {
  const bundles = readdirSync(join(out, '_expo/static/js', platform));
  assert.ok(
    bundles.some((name) => name.endsWith('.hbc')),
    `no Hermes bundle for ${platform}`,
  );
}
rmSync(out, { recursive: true });

assert.ok(!PLATFORMS.some((platform) => existsSync(join(APP, platform))), 'Move app/ios and app/android aside first.');
// Prebuild rewrites the manifest's scripts.
const manifest = read('package.json');
try {
  expo(['prebuild', '--no-install'], RELEASE);
  const android = read('android/app/src/main/AndroidManifest.xml');
  assert.match(android, /permission\.CAMERA/);
  assert.doesNotMatch(android, /RECORD_AUDIO"\s*\/>|usesCleartextTraffic="true"/);
  const ios = read('ios/Toyback/Info.plist');
  assert.match(ios, /NSCameraUsageDescription/);
  assert.doesNotMatch(ios, /NSMicrophoneUsageDescription|NSAllowsArbitraryLoads<\/key>\s*<true/);
} finally {
  writeFileSync(join(APP, 'package.json'), manifest);
  for (const platform of PLATFORMS) rmSync(join(APP, platform), { recursive: true, force: true });
}
console.log('Hermes bundles and native projects build for iOS and Android.');
