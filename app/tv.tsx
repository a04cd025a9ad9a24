export { TvSettingsScreen as default } from '@/components/tv/TvSettingsScreen';
