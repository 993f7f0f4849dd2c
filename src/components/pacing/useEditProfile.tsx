import { openSheet } from '@/src/components/overlays/openSheet';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { findPacingProfile, type PacingSettings } from '@/src/transfer/pacing';
import { ProfileForm } from './ProfileForm';

/** Returns a function that opens the pacing profile of a destination name in a sheet, and stores the result. */
export function useEditProfile(): (destinationName: string) => Promise<void> {
  const workspace = useWorkspace();
  return async (destinationName) => {
    const profile = findPacingProfile(workspace.store.getState().profiles, destinationName);
    const settings = await openSheet<PacingSettings | null>({
      title: `Pacing for ${destinationName}`,
      layout: 'list',
      renderContent: (close) => <ProfileForm savedSettings={profile} onSubmit={close} />,
    });
    if (settings) await workspace.saveProfile({ ...settings, destinationName });
    if (settings === null && profile) {
      await workspace.deleteProfile(destinationName);
      showToast({
        message: `Removed the profile for ${destinationName}.`,
        action: { label: 'Undo', onPress: () => workspace.saveProfile(profile) },
      });
    }
  };
}
