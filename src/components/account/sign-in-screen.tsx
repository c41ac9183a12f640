import { useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ModalScreen } from '@/components/ui/modal-screen';
import { FormContent } from '@/components/ui/scroll-content';
import { goBack } from '@/hooks/go-back';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import type { AccountSwitch } from '@/services/account/account-actions';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { SwitchAccountStep } from './switch-account-step';

export function SignInScreen(): ReactNode {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const [email, setEmail] = useState(useAccount().email);
  const [step, setStep] = useState<'email' | 'code' | AccountSwitch>('email');

  function finishSignIn(): void {
    haptics.playSuccess();
    // The rider may have closed the sheet while the server was checking the code.
    if (navigation.isFocused()) goBack();
  }

  return (
    <ModalScreen title="Sign in" leadingAction={{ label: 'Cancel', onPress: goBack }}>
      <FormContent>
        {step === 'email' && (
          <EmailStep
            initialEmail={email}
            onContinue={(submittedEmail) => {
              setEmail(submittedEmail);
              setStep('code');
            }}
          />
        )}
        {step === 'code' && (
          <CodeStep
            email={email}
            onChangeEmail={() => setStep('email')}
            onVerified={(accountSwitch) =>
              accountSwitch ? setStep(accountSwitch) : finishSignIn()
            }
          />
        )}
        {typeof step === 'object' && (
          <SwitchAccountStep
            email={email}
            accountSwitch={step}
            onSwitched={finishSignIn}
            onCancel={goBack}
          />
        )}
      </FormContent>
    </ModalScreen>
  );
}
