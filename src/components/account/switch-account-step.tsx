import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournalSummary } from '@/hooks/use-journal-summary';
import type { AccountSwitch } from '@/services/account/account-actions';

import { describeRequestError, type ErrorText } from './describe-request-error';
import { ExportButton } from './export-button';
import { UnsyncedBanner } from './unsynced-banner';

interface SwitchAccountStepProps {
  email: string;
  accountSwitch: AccountSwitch;
  onSwitched: () => void;
  onCancel: () => void;
}

/** Asks before another account's journal replaces the one on the phone. */
export function SwitchAccountStep({
  email,
  accountSwitch,
  onSwitched,
  onCancel,
}: Readonly<SwitchAccountStepProps>): ReactNode {
  const summary = useJournalSummary();
  const { isRunning, run } = useAsyncAction();
  const [errorText, setErrorText] = useState<ErrorText | null>(null);
  const { previousEmail, transferJournal } = accountSwitch;

  function switchAccount(signIn: () => Promise<void>): void {
    run(
      () => signIn().then(onSwitched),
      (error) => setErrorText(describeRequestError(error)),
    );
  }

  function keepJournal(): void {
    accountSwitch.cancel();
    onCancel();
  }

  return (
    <>
      <Card band={{ tone: 'warning', label: 'Different account' }}>
        <CardSection>
          <Text role="heading" variant="headline">
            Replace this phone’s journal?
          </Text>
          <Text color="textMuted">
            {transferJournal
              ? 'It belongs to an account that was deleted, so this may be its last copy. You can move it to your new account, with this phone’s traces and photos.'
              : 'A phone holds one account’s journal at a time. Whatever has synced stays safe in its own account.'}
          </Text>
        </CardSection>
        <ListRow
          label="Leaves this phone"
          title={previousEmail || 'Another account'}
          subtitle={summary ?? undefined}
        />
        <ListRow label="Takes its place" title={email} />
      </Card>
      <UnsyncedBanner />
      {errorText && <Banner tone="danger" {...errorText} />}
      {transferJournal && (
        <Button
          label="Move it to my new account"
          isDisabled={isRunning}
          onPress={() => switchAccount(transferJournal)}
        />
      )}
      <ExportButton />
      <Button
        label="Replace journal"
        variant="danger"
        isBusy={isRunning}
        onPress={() => switchAccount(accountSwitch.confirm)}
      />
      <Button
        label="Keep this journal"
        variant="secondary"
        isDisabled={isRunning}
        onPress={keepJournal}
      />
    </>
  );
}
