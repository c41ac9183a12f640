export type PermissionState = 'granted' | 'denied' | 'undetermined';
