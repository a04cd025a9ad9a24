export { CorrectionScreen as default } from '@/components/corrections/CorrectionScreen';
