export { ZonesScreen as default } from '@/components/settings/ZonesScreen';
