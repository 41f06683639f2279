import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PreviewScope} from '../services/api/documentsApi';
import type {DestinationKind} from '../services/destinations/createDestinationService';

export type TabParamList = {
  /** `paneDocumentId` is the document in the detail pane of a wide layout. */
  Documents: {paneDocumentId?: string} | undefined;
  Uploads: undefined;
  Support: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  /** `linkToken` links a provider's identity to the account that the code signs in to. */
  SignInCode: {email: string; serverUrl: string; linkToken?: string};
  ConfirmEmail: {serverUrl: string; providerName: string; email: string | null; linkToken: string};
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DeleteAccount: undefined;
  Licences: undefined;
  Capture: undefined;
  Team: undefined;
  ScopePreview: {previewScope: PreviewScope};
  AccessHistory: undefined;
  OwnAccess: undefined;
  Mailboxes: undefined;
  MailboxDetail: {mailboxId: string};
  ImapForm: {account?: {host: string; port: number; useSsl: boolean; user: string}};
  Destinations: undefined;
  DestinationDetail: {destinationId: string};
  /** With `destinationId`, the form reconnects that destination. */
  DestinationForm: {kind: DestinationKind; destinationId?: string};
  ErpnextAccounts: {destinationId: string};
  /** With `isFromList`, the document moves to the pane of Documents when the layout turns wide. */
  DocumentDetail: {documentId: string; isFromList?: boolean};
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
