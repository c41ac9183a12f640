import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { CODE_DIGIT_COUNT, extractCodeDigits } from '@/domain/account/sign-in-input';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useStores } from '@/hooks/use-stores';
import type { AccountSwitch } from '@/services/account/account-actions';
import { isApiError } from '@/services/api/api-error';

import { CodeField } from './code-field';
import { describeRequestError, type ErrorText } from './describe-request-error';
import { ResendButton } from './resend-button';

const CODE_ERROR_MESSAGES = {
  incomplete: `Enter all ${CODE_DIGIT_COUNT} digits.`,
  code_invalid: 'That code isn’t right. Check the newest email.',
  code_expired: 'That code has expired or had too many tries.',
};

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onVerified: (accountSwitch: AccountSwitch | null) => void;
}

export function CodeStep({ email, onChangeEmail, onVerified }: Readonly<CodeStepProps>): ReactNode {
  const { accountActions } = useStores();
  const { isRunning, run } = useAsyncAction();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<keyof typeof CODE_ERROR_MESSAGES | null>(null);
  const [errorText, setErrorText] = useState<ErrorText | null>(null);
  const [resendCount, setResendCount] = useState(0);

  function handleError(error: unknown): void {
    const errorCode = isApiError(error, 'refused') ? error.code : undefined;
    if (errorCode === 'code_invalid' || errorCode === 'code_expired') {
      // An empty field brings back the keyboard's autofill, and takes a pasted code whole.
      setCode('');
      setCodeError(errorCode);
    } else {
      setErrorText(describeRequestError(error));
    }
  }

  function verifyCode(digits: string): void {
    setErrorText(null);
    if (digits.length < CODE_DIGIT_COUNT) setCodeError('incomplete');
    else run(() => accountActions.verifyCode(email, digits).then(onVerified), handleError);
  }

  function changeCode(text: string): void {
    const digits = extractCodeDigits(text);
    setCode(digits);
    setCodeError(null);
    if (digits.length === CODE_DIGIT_COUNT && digits !== code) verifyCode(digits);
  }

  function resendCode(): void {
    setErrorText(null);
    run(async () => {
      await accountActions.requestCode(email);
      setCode('');
      setCodeError(null);
      setResendCount(resendCount + 1);
    }, handleError);
  }

  const isExpired = codeError === 'code_expired';
  return (
    <>
      <Card
        band={{
          tone: isExpired ? 'warning' : 'success',
          label: getBandLabel(isExpired, resendCount),
          detail: isExpired ? undefined : 'Lasts 10 minutes',
        }}
      >
        <CardSection gap="md">
          <Column gap="xs">
            <Text role="heading" variant="headline">
              Check your email
            </Text>
            <Text color="textMuted">
              Enter the code we sent to <Text variant="bodyBold">{email}</Text>
            </Text>
          </Column>
          <CodeField
            code={code}
            error={codeError === null ? undefined : CODE_ERROR_MESSAGES[codeError]}
            onChangeText={changeCode}
            onSubmit={() => verifyCode(code)}
          />
          {errorText && <Banner tone="danger" {...errorText} />}
          <Button
            label={isExpired ? 'Send a new code' : 'Continue'}
            isBusy={isRunning}
            onPress={isExpired ? resendCode : () => verifyCode(code)}
          />
        </CardSection>
      </Card>
      <Row isWrapping justify="space-between">
        <TextButton label="Change email" onPress={onChangeEmail} />
        {!isExpired && <ResendButton key={resendCount} onPress={resendCode} />}
      </Row>
    </>
  );
}

function getBandLabel(isExpired: boolean, resendCount: number): string {
  if (isExpired) return 'Code expired';
  return resendCount === 0 ? 'Code sent' : 'New code sent';
}
