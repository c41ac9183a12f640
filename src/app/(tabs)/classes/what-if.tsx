export { WhatIfScreen as default } from '@/components/classes/what-if-screen';
