export { ClassDetailScreen as default } from '@/components/classes/class-detail-screen';
