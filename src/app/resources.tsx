export { ResourcesScreen as default } from '@/features/resources/resources-screen';
