export { VendorTargetScreen as default } from '@/components/tires/vendor-target-screen';
