import * as fs from '@dr.pogodin/react-native-fs';
import {AppState, DeviceEventEmitter, Linking, Platform} from 'react-native';
import type {SharedFile, ShareIntake} from '../ShareIntake';
import {convertPathToUri} from './fileUris';
import {removeIfPresent} from './removeIfPresent';

// ShareInbox.kt and ShareInbox.swift write one directory per shared file, holding `content` and
// `metadata.json`. Its name starts with a dot until it is complete.
const INBOX_DIRECTORY_NAME = 'share-inbox';
const IOS_APP_GROUP = 'group.app.slipstack';
const ANDROID_EVENT_NAME = 'shareInboxChanged';

type Metadata = Pick<SharedFile, 'name' | 'sizeBytes' | 'rejection'>;

async function getInboxPath(): Promise<string> {
  const parentPath =
    Platform.OS === 'ios' ? await fs.pathForGroup(IOS_APP_GROUP) : fs.DocumentDirectoryPath;
  return `${parentPath}/${INBOX_DIRECTORY_NAME}`;
}

async function readMetadata(entryPath: string): Promise<Metadata> {
  try {
    return JSON.parse(await fs.readFile(`${entryPath}/metadata.json`, 'utf8'));
  } catch {
    // The content may be intact, and it is validated on import.
    return {name: 'Shared file', sizeBytes: null, rejection: null};
  }
}

async function readSharedFile(inboxPath: string, id: string): Promise<SharedFile> {
  const entryPath = `${inboxPath}/${id}`;
  return {...(await readMetadata(entryPath)), id, uri: convertPathToUri(`${entryPath}/content`)};
}

export function createShareIntake(): ShareIntake {
  return {
    async getSharedFiles() {
      const inboxPath = await getInboxPath();
      const names = (await fs.exists(inboxPath)) ? await fs.readdir(inboxPath) : [];
      const ids = names.filter(name => !name.startsWith('.')).sort();
      return Promise.all(ids.map(id => readSharedFile(inboxPath, id)));
    },

    async removeSharedFiles(ids) {
      const inboxPath = await getInboxPath();
      await Promise.all(ids.map(id => removeIfPresent(`${inboxPath}/${id}`)));
    },

    subscribe(listener) {
      const subscriptions = [
        DeviceEventEmitter.addListener(ANDROID_EVENT_NAME, () => listener()),
        Linking.addEventListener('url', () => listener()),
        AppState.addEventListener('change', state => {
          if (state === 'active') {
            listener();
          }
        }),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
