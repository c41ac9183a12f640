import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, CardSection } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/modal-screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { showNotice } from '@/hooks/notices';
import { useAccount } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useJournalSummary } from '@/hooks/use-journal-summary';
import { useServices } from '@/hooks/use-services';
import { useStores } from '@/hooks/use-stores';
import { ApiError } from '@/services/api/api-error';

import { describeRequestError, type ErrorText } from './describe-request-error';
import { ExportButton } from './export-button';
import { UnsyncedBanner } from './unsynced-banner';

const SCOPE_TEXTS = {
  account: {
    title: 'Delete account',
    headline: 'Delete your account and everything in it?',
    action: 'Delete everything',
    notice: 'Your account and data were deleted',
  },
  phone: {
    title: 'Erase data',
    headline: 'Erase everything on this phone?',
    action: 'Erase everything',
    notice: 'This phone’s data was erased',
  },
};

const ERASE_ERROR_TEXT: ErrorText = {
  title: 'Couldn’t erase everything',
  message: 'Some data is still on this phone. Close this and erase it again.',
};

interface DeleteDataSheetProps {
  scope: keyof typeof SCOPE_TEXTS;
  onClose: () => void;
}

export function DeleteDataSheet({ scope, onClose }: Readonly<DeleteDataSheetProps>): ReactNode {
  const { crashReporter } = useServices();
  const { accountActions } = useStores();
  const { email } = useAccount();
  const summary = useJournalSummary();
  const { isRunning, run } = useAsyncAction();
  const [errorText, setErrorText] = useState<ErrorText | null>(null);
  const texts = SCOPE_TEXTS[scope];
  const isAccountKept = scope === 'phone' && email !== '';

  async function deleteData(): Promise<void> {
    setErrorText(null);
    await (scope === 'account' ? accountActions.deleteAccount() : accountActions.erasePhoneData());
    onClose();
    showNotice('success', texts.notice);
  }

  function handleError(error: unknown): void {
    if (!(error instanceof ApiError)) crashReporter.reportError('journal.erase', error);
    setErrorText(error instanceof ApiError ? describeRequestError(error) : ERASE_ERROR_TEXT);
  }

  return (
    <Sheet title={texts.title} onClose={onClose}>
      <ScrollContent>
        <Card band={{ tone: 'danger', label: 'This can’t be undone' }}>
          <CardSection>
            <Text role="heading" variant="headline">
              {texts.headline}
            </Text>
          </CardSection>
          <ListRow
            label="Goes from this phone"
            title={summary ?? 'Your journal'}
            subtitle="With all laps, notes, GPS traces, tire photos and saved forecasts."
          />
          {scope === 'account' && (
            <ListRow
              label="Goes from the server"
              title={email}
              subtitle="The account and all it has synced. Your other phones are signed out, and keep their own copy until you erase it there."
            />
          )}
          {isAccountKept && (
            <ListRow
              label="Stays on the server"
              title={email}
              subtitle="The account and all it has synced. To delete that too, sign in first."
            />
          )}
        </Card>
        {isAccountKept && <UnsyncedBanner />}
        {errorText && <Banner tone="danger" {...errorText} />}
        {summary !== null && <ExportButton />}
        <Button
          label={texts.action}
          variant="danger"
          isBusy={isRunning}
          onPress={() => run(deleteData, handleError)}
        />
      </ScrollContent>
    </Sheet>
  );
}
