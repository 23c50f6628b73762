import { getMe, updateMe } from '@toyback/core/accounts/routes';
import type { User } from '@toyback/core/accounts/user';
import { invalidField } from '@toyback/core/api/refusal';
import type { Sent } from '@toyback/core/api/route';
import { useState } from 'react';
import { call } from '../api/client';
import { isRefusal } from '../api/errors';
import { setAnswer } from '../api/queries';
import { updateUser } from '../session/session';

export interface ProfileFormProps {
  submitLabel?: string;
  onSaved?: (user: User) => unknown;
}

export async function takeUser(user: User): Promise<User> {
  setAnswer(getMe, user);
  await updateUser(user);
  return user;
}

type Changes = Sent<typeof updateMe, 'body'>;

/** Saves part of the profile. `needsPassword` turns on once the server has asked for it. */
export function useSaveProfile(): { saveProfile: (changes: Changes) => Promise<User>; needsPassword: boolean } {
  const [needsPassword, setNeedsPassword] = useState(false);

  async function saveProfile({ password, ...changes }: Changes): Promise<User> {
    try {
      return await takeUser(await call(updateMe, { body: { ...changes, password: password || undefined } }));
    } catch (error) {
      if (!isRefusal(error, 'password_required')) throw error;
      setNeedsPassword(true);
      throw invalidField('password', error.message);
    }
  }

  return { saveProfile, needsPassword };
}
