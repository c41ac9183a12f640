import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { BackupDrawing } from '@/components/drawings/backup-drawing';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FormTextField } from '@/components/ui/form-fields';
import { Row } from '@/components/ui/layout';
import { TextButton } from '@/components/ui/text-button';
import { emailInputSchema, INVALID_EMAIL_MESSAGE } from '@/domain/account/sign-in-input';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useStores } from '@/hooks/use-stores';
import { isApiError } from '@/services/api/api-error';

import { describeRequestError, type ErrorText } from './describe-request-error';

const formSchema = z.object({ email: emailInputSchema });

interface EmailStepProps {
  initialEmail: string;
  onContinue: (email: string) => void;
}

export function EmailStep({ initialEmail, onContinue }: Readonly<EmailStepProps>): ReactNode {
  const { accountActions } = useStores();
  const { isRunning, run } = useAsyncAction();
  const [errorText, setErrorText] = useState<ErrorText | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });

  function handleError(error: unknown): void {
    if (isApiError(error, 'refused') && error.code === 'invalid_request') {
      setError('email', { message: INVALID_EMAIL_MESSAGE });
    } else {
      setErrorText(describeRequestError(error));
    }
  }

  function sendCode(): void {
    setErrorText(null);
    const submit = handleSubmit(async ({ email }) => {
      await accountActions.requestCode(email);
      onContinue(email);
    });
    run(submit, handleError);
  }

  return (
    <>
      <EmptyState
        drawing={<BackupDrawing />}
        title="Back up every lap"
        message="We’ll email you a code. No password, and your first sign-in creates the account."
      >
        <FormTextField
          control={control}
          name="email"
          label="Email address"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={sendCode}
        />
        {errorText && <Banner tone="danger" {...errorText} />}
        <Button label="Send code" isBusy={isRunning} onPress={sendCode} />
      </EmptyState>
      <Row justify="center">
        <TextButton
          label="I already have a code"
          onPress={() => void handleSubmit(({ email }) => onContinue(email))()}
        />
      </Row>
    </>
  );
}
