export { WearCaptureScreen as default } from '@/components/wear/wear-capture-screen';
