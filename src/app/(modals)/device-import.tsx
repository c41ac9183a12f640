export { DeviceImportScreen as default } from '@/components/device-import/device-import-screen';
