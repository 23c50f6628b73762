const KEY = 'toyback.token';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);
export const writeToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);
export const eraseToken = async (): Promise<void> => localStorage.removeItem(KEY);

// When another tab signs in or out, this one starts again rather than show, or save, the old account's data.
window.addEventListener('storage', ({ key }) => {
  if (key === KEY) window.location.reload();
});
