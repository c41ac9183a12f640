export { WearAnalysisScreen as default } from '@/components/wear/wear-analysis-screen';
