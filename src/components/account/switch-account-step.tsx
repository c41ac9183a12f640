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

const OTHER_ACCOUNT_TEXTS = {
  bandLabel: 'Different account',
  title: 'Replace this phone’s journal?',
  message:
    'A phone holds one account’s journal at a time. Whatever has synced stays safe in its own account.',
  journalLabel: 'Leaves this phone',
  replaceLabel: 'Replace journal',
  cancelLabel: 'Keep this journal',
};

const DELETED_ACCOUNT_TEXTS: typeof OTHER_ACCOUNT_TEXTS = {
  bandLabel: 'New account',
  title: 'Bring your journal along?',
  message:
    'Your old account was deleted, so this phone may hold the last copy of its journal, traces and photos.',
  journalLabel: 'On this phone',
  replaceLabel: 'Erase it and sign in',
  cancelLabel: 'Don’t sign in',
};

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
  const texts = transferJournal ? DELETED_ACCOUNT_TEXTS : OTHER_ACCOUNT_TEXTS;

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
      <Card band={{ tone: 'warning', label: texts.bandLabel }}>
        <CardSection>
          <Text role="heading" variant="headline">
            {texts.title}
          </Text>
          <Text color="textMuted">{texts.message}</Text>
        </CardSection>
        <ListRow
          label={texts.journalLabel}
          title={previousEmail || 'Another account'}
          subtitle={summary ?? undefined}
        />
        {!transferJournal && <ListRow label="Takes its place" title={email} />}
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
        label={texts.replaceLabel}
        variant="danger"
        isBusy={isRunning}
        onPress={() => switchAccount(accountSwitch.confirm)}
      />
      <Button
        label={texts.cancelLabel}
        variant="secondary"
        isDisabled={isRunning}
        onPress={keepJournal}
      />
    </>
  );
}
