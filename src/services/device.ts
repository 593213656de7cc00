import type {Language} from '@choba/core/text';
import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {ComponentType} from 'react';

export type LocalFile = {uri: string; name: string; mime: string};
export type PickedFile = LocalFile & {size: number};

/** `setMany` must write all of its values or none. */
export type Storage = Omit<AsyncStorage, 'clear'>;

export type Keychain = {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
};

/** The app's own files, by relative path: an iOS app's folder moves with every update. */
export type Files = {
  /** Copies a picked file in, making any folders on the way. */
  keep(file: LocalFile, path: string): Promise<void>;
  /** Saves the reply's body if its status is 200, and gives the status. Never leaves half a file. */
  download(url: string, headers: Record<string, string>, path: string): Promise<number>;
  /** Null if there is no such file. */
  uriOf(path: string): Promise<string | null>;
  /** The names of the files in a folder, or none if it is not there. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Removes the copies of picked and shared files, where the pickers and sharing make any. */
  removeCopies?(): Promise<void>;
  /** Adds the file to a multipart body as its `file` part. */
  appendTo(form: FormData, file: LocalFile): Promise<void>;
};

export type FileKind = 'image' | 'pdf' | 'xml' | 'csv' | 'xlsx';

/** Each gives an empty list when the user backs out. */
export type Pickers = {
  camera(): Promise<PickedFile[] | 'denied'>;
  gallery(many: boolean): Promise<PickedFile[]>;
  files(kinds: readonly FileKind[], many: boolean): Promise<PickedFile[]>;
  openSettings(): Promise<void>;
};

export type Sharing = {
  share(file: LocalFile): Promise<void>;
  /** Lets the user choose where a copy goes. False if they backed out. */
  save(file: LocalFile): Promise<boolean>;
};

export type PdfViewProps = {uri: string; label: string; onError(): void};

export type WebViewProps = {
  url: string;
  label: string;
  /** Asked before each page loads; false stops it. */
  mayOpen(url: string): boolean;
  onError(): void;
};

type Unsubscribe = () => void;

/** What the store needs of a phone. */
export type Platform = {
  /** The server that this build talks to until the user names another. */
  serverUrl: string;
  now(): Date;
  keychain: Keychain;
  storage: Storage;
  files: Files;
  watchConnection(probeUrl: string, listener: (online: boolean) => void): Unsubscribe;
  watchForeground(listener: (active: boolean) => void): Unsubscribe;
  /** Runs `work` once the screen has had time to show a change. */
  afterDrawing(work: () => void): void;
};

/** All that only a phone has. The entry point hands it to `<App>`. */
export type Device = Platform & {
  language: Language;
  /** Whether servers and consent pages may use plain HTTP. Never in a release build. */
  allowsPlainHttp: boolean;
  pickers: Pickers;
  sharing: Sharing;
  PdfView: ComponentType<PdfViewProps>;
  WebView: ComponentType<WebViewProps>;
};
