import { useServices } from "@/services/ServicesProvider"
import { useUserStorage } from "@/services/storage/UserStorageProvider"

/**
 * Returns a function that removes the current user's cached responses, drafts, queued edits,
 * recordings and exported files from the device. Nothing is stored afterwards, so sign out next.
 */
export function useClearUserData(): () => Promise<void> {
  const storage = useUserStorage()
  const { liveSession, sharing } = useServices()
  return async () => {
    await storage.clear()
    liveSession.recordingFiles.deleteAllFiles()
    sharing.deleteSharedFiles()
  }
}
