export { RiddleScreen as default } from '@/features/riddle/riddle-screen';
