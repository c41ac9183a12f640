import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/theme';
import { useOpenSystemSettings } from '@/hooks/use-open-system-settings';
import { usePermission } from '@/hooks/use-permission';
import { useServices } from '@/hooks/use-services';
import type { PermissionState } from '@/services/permission-state';

const PERMISSION_CHIPS: Record<PermissionState, { tone: Tone; label: string }> = {
  granted: { tone: 'success', label: 'Allowed' },
  denied: { tone: 'danger', label: 'Denied' },
  undetermined: { tone: 'neutral', label: 'Not asked' },
};

export function PermissionsCard(): ReactNode {
  const { bluetooth, camera, location } = useServices();
  const openSystemSettings = useOpenSystemSettings();

  return (
    <Card>
      <PermissionRow
        icon="location"
        title="Location"
        purpose="For local weather"
        getPermission={location.getPermission}
      />
      <PermissionRow
        icon="bluetooth"
        title="Bluetooth"
        purpose="For your lap timer"
        getPermission={bluetooth.getPermission}
      />
      <PermissionRow
        icon="camera"
        title="Camera"
        purpose="For tire wear photos"
        getPermission={camera.getPermission}
      />
      <ListRow
        title="Change in phone settings"
        titleVariant="bodyBold"
        titleColor="link"
        subtitle="Outlap asks only when you use the feature."
        icon="external"
        onPress={openSystemSettings}
      />
    </Card>
  );
}

interface PermissionRowProps {
  icon: IconName;
  title: string;
  purpose: string;
  getPermission: () => Promise<PermissionState>;
}

function PermissionRow({
  icon,
  title,
  purpose,
  getPermission,
}: Readonly<PermissionRowProps>): ReactNode {
  const permission = usePermission(getPermission);
  return (
    <ListRow
      title={title}
      subtitle={purpose}
      leading={<Icon name={icon} />}
      trailing={permission && <Chip {...PERMISSION_CHIPS[permission]} />}
    />
  );
}
