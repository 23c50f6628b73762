import { resendEmailConfirmation } from '@toyback/core/accounts/routes';
import type { ReactElement } from 'react';
import { messageOf } from '../api/errors';
import { useRouteMutation } from '../api/queries';
import { useBusiness } from '../business/use-business';
import { useUser } from '../session/session';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { toast } from '../ui/toast';

/** Shows only while a live account has yet to confirm its email, which it must before its first label. */
export function ConfirmEmailBanner(): ReactElement | null {
  const user = useUser();
  const live = useBusiness()?.sandbox === false;
  const resend = useRouteMutation(resendEmailConfirmation, {
    onSuccess: () => toast('A new link is on its way.'),
    onError: (error) => toast(messageOf(error)),
  });
  if (!live || !user || user.emailConfirmed) return null;

  return (
    <Banner
      mood="needsYou"
      title="Confirm your email"
      message={`Open the link that we sent to ${user.email}. You need it before your first label.`}
    >
      <Button compact label="Send the link again" busy={resend.isPending} onPress={() => resend.mutate({})} />
    </Banner>
  );
}
