export { WorkoutDetailScreen as default } from '@/components/summary/WorkoutDetailScreen';
