export { ArchiveScreen as default } from '@/features/riddle/archive/archive-screen';
