export { SandboxScreen as default } from '@/features/sandbox/sandbox-screen';
