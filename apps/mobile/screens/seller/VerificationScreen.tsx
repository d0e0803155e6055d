export { VerificationBody as default } from '@/components/verification/VerificationBody';
