import Constants from 'expo-constants';

const SANDBOX_PORT = 4000;

/** In development, the machine that serves the bundle is taken to run the sandbox too. */
function developmentAddress(): string | undefined {
  const bundler = __DEV__ ? Constants.expoConfig?.hostUri : undefined;
  return bundler && `http://${bundler.replace(/:\d+$/, '')}:${SANDBOX_PORT}`;
}

export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL || developmentAddress();
  if (!address) throw new Error('This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.');
  if (!__DEV__ && !address.startsWith('https://')) {
    throw new Error('A release build talks only to an https server. Set EXPO_PUBLIC_API_URL and build it again.');
  }
  return address;
}
