export { ScoreScreen as default } from '@/features/locations/score/score-screen';
