import type {ListResponse} from 'imapflow';

const EXCLUDED_SPECIAL_USES = ['\\Sent', '\\Drafts', '\\Trash', '\\Junk'];
/** These folders repeat the messages of others, which may include Trash and Junk (RFC 6154). */
const VIRTUAL_FOLDER_FLAGS = ['\\All', '\\Flagged'];
const UNSELECTABLE_FLAGS = ['\\Noselect', '\\NonExistent'];
const MAX_FOLDER_COUNT = 500;

type ListedFolder = Pick<ListResponse, 'path' | 'delimiter' | 'flags' | 'specialUse'>;

/**
 * Returns the paths of the folders with received mail: Gmail's All Mail, which contains every
 * label, or else every folder outside Sent, Drafts, Trash and Junk. INBOX comes first.
 */
export function selectFolderPaths(folders: ListedFolder[], isGmail: boolean): string[] {
  const selectable = folders.filter(({flags}) => !UNSELECTABLE_FLAGS.some(flag => flags.has(flag)));
  const allMail = selectable.find(({flags}) => flags.has('\\All'));
  if (isGmail && allMail) {
    return [allMail.path];
  }
  const excluded = folders.filter(({specialUse}) =>
    EXCLUDED_SPECIAL_USES.includes(specialUse ?? ''),
  );
  const paths = selectable
    .filter(({flags}) => !VIRTUAL_FOLDER_FLAGS.some(flag => flags.has(flag)))
    .map(({path}) => path)
    .filter(path => path !== 'INBOX')
    .filter(path =>
      excluded.every(
        parent => path !== parent.path && !path.startsWith(parent.path + parent.delimiter),
      ),
    );
  return ['INBOX', ...paths.sort()].slice(0, MAX_FOLDER_COUNT);
}
