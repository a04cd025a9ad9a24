import { useToast } from '@/components/ui/toast';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Settings } from '@/stores/settingsStore';

/** The returned function resolves to false, and tells the runner, when the write fails. */
export function useSaveSettings(): (update: Partial<Settings>) => Promise<boolean> {
  const { settings } = useRuntime();
  const showToast = useToast();
  return async (update) => {
    try {
      await settings.saveState(update);
      return true;
    } catch {
      showToast('Couldn’t save this setting. Free some storage and try again.');
      return false;
    }
  };
}
