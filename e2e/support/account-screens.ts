import type { Page } from '@playwright/test';
import { button, fill, heading, tab } from './locators';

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
