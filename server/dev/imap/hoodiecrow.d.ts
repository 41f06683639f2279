declare module 'hoodiecrow-imap' {
  import type {Server, Socket} from 'node:net';

  export interface Folder {
    uidvalidity: number;
    uidnext: number;
    messages: Array<{uid: number; flags: string[]}>;
  }

  export interface Command {
    tag: string;
    attributes: Array<{value: string}>;
  }

  export interface Connection {
    state: string;
    socket: Socket;
  }

  export interface HoodiecrowServer {
    server: Server;
    createClient(socket: Socket): void;
    getMailbox(path: string): Folder;
    appendMessage(path: string, flags: string[], receivedAt: Date, content: string): void;
    registerCapability(name: string): void;
    setCommandHandler(
      name: string,
      handler: (connection: Connection, command: Command, data: string, done: () => void) => void,
    ): void;
  }

  export default function createServer(options: object): HoodiecrowServer;
}
