import {useState, type ReactNode} from 'react';
import type {RootScreenProps} from '../../navigation/types';
import {ResetConfirmationForm} from './ResetConfirmationForm';
import {ResetRequestForm} from './ResetRequestForm';

export function PasswordResetScreen({
  route,
}: RootScreenProps<'PasswordReset'>): ReactNode {
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);

  if (recipientEmail === null) {
    return (
      <ResetRequestForm
        initialEmail={route.params.email}
        onCodeRequested={setRecipientEmail}
      />
    );
  }

  return <ResetConfirmationForm email={recipientEmail} />;
}
