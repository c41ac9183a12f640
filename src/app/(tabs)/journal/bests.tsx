export { PersonalBestsScreen as default } from '@/components/journal/personal-bests-screen';
