export { WearGuideScreen as default } from '@/components/wear/wear-guide-screen';
