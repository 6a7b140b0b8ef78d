export { ExplainerScreen as default } from '@/features/explainer/explainer-screen';
