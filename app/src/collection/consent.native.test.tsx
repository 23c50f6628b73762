import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { queryClient } from '../api/query-client';
import { answerWith, json } from '../testing/fake-server';
import { useImporter } from './use-importer';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `toyback://${path}` }));

const AUTHORIZE_URL = 'https://service.example/authorize';

async function link(result) {
  const calls = [];
  answerWith((path, { body }) => {
    calls.push([path, JSON.parse(body)]);
    return json({ authorizeUrl: AUTHORIZE_URL });
  });
  openAuthSessionAsync.mockResolvedValue(result);
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  const importer = renderHook(useImporter, { wrapper }).result;
  await act(async () => importer.current.linkHobbyDb());
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  return { calls, importer };
}

test("consent is asked in the system's auth session, and its answer is used once", async () => {
  const { calls, importer } = await link({ type: 'success', url: 'toyback://collection?code=a%2Bb&state=s' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZE_URL, 'toyback://collection');
  await act(async () => importer.current.finishLinking({ code: 'a+b', state: 's' }));
  expect(calls).toMatchObject([
    ['/api/collection/link', { returnUrl: 'toyback://collection' }],
    ['/api/collection/link/finish', { code: 'a+b', state: 's' }],
    ['/api/collection/refresh', { service: 'hobbydb' }],
  ]);
});

test('closing the consent page is no error', async () => {
  const { calls, importer } = await link({ type: 'cancel' });
  expect(calls).toHaveLength(1);
  expect(importer.current.error).toBeNull();
});
