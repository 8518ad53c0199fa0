export { UnknownRouteScreen as default } from '@/features/app-shell/UnknownRouteScreen';
