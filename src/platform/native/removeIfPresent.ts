import {exists, unlink} from '@dr.pogodin/react-native-fs';

/** Removes a file or a directory tree. `unlink` alone rejects for a missing path. */
export async function removeIfPresent(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}
