export { TopicScreen as default } from '@/features/reference/detail/topic-screen';
