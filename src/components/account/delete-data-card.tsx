import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useAccount } from '@/hooks/use-account';

import { DeleteDataSheet } from './delete-data-sheet';

export function DeleteDataCard(): ReactNode {
  const isSignedIn = useAccount().status === 'signedIn';
  // Is fixed on opening, so that a login that expires cannot turn one action into the other.
  const [scope, setScope] = useState<'account' | 'phone' | null>(null);
  return (
    <>
      <Card>
        <ListRow
          title={isSignedIn ? 'Delete account and data' : 'Erase this phone’s data'}
          titleColor="textDanger"
          leading={<Icon name="delete" color="textDanger" />}
          onPress={() => setScope(isSignedIn ? 'account' : 'phone')}
        />
      </Card>
      {scope && <DeleteDataSheet scope={scope} onClose={() => setScope(null)} />}
    </>
  );
}
