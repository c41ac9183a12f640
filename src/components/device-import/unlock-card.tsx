import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { LapTimerDrawing } from '@/components/drawings/lap-timer-drawing';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { FormContent } from '@/components/ui/scroll-content';
import { securityCodeSchema } from '@/domain/laps/security-code';
import type { UnlockAttempt } from '@/services/lap-device/download-flow';

const formSchema = z.object({ code: securityCodeSchema });

export function UnlockCard({
  attempt,
  onUnlock,
}: Readonly<{ attempt: UnlockAttempt; onUnlock: (securityCode: number) => void }>): ReactNode {
  const form = useForm({ defaultValues: { code: '' }, resolver: zodResolver(formSchema) });
  const submit = (): void => {
    if (attempt !== 'pending') void form.handleSubmit(({ code }) => onUnlock(code))();
  };
  return (
    <FormContent>
      <EmptyState
        drawing={<LapTimerDrawing scene="locked" />}
        title="Its memory is locked"
        message="Enter the security code that you set in the RaceBox app."
      >
        <FormTextField
          control={form.control}
          name="code"
          label="Security code"
          keyboardType="number-pad"
          autoComplete="off"
          onSubmitEditing={submit}
        />
        {attempt === 'rejected' && (
          <FieldError message="That code didn’t work. Check it first: after a few wrong tries the lap timer may stop answering." />
        )}
        <Button label="Unlock" isBusy={attempt === 'pending'} onPress={submit} />
      </EmptyState>
    </FormContent>
  );
}
