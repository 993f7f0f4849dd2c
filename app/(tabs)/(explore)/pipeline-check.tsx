export { PipelineCheckScreen as default } from '@/src/components/explore/PipelineCheckScreen';
