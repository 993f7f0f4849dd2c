export { SnapshotsScreen as default } from '@/src/components/snapshots/SnapshotsScreen';
