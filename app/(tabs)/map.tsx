export { MapScreen as default } from '@/components/location/MapScreen';
