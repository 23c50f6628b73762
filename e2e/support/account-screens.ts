import type { Page } from '@playwright/test';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export async function fill(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

/** On the Sign-in screen. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }): Promise<void> {
  await fill(page, { Email: email, Password: password });
  await button(page, 'Sign in').click();
}

/** From any tab. */
export async function signOut(page: Page): Promise<void> {
  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await heading(page, 'Sign in').waitFor();
}

export const TYPED_ADDRESS = {
  'Full name': 'Robin Ortega',
  'Street address': '418 Juniper St',
  City: 'Austin',
  State: 'Texas',
  'ZIP code': '78701-1234',
};
