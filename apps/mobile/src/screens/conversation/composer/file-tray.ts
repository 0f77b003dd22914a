import { LIMITS } from '@live-chat/protocol';
import type { QueuedFile } from '@live-chat/sync';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { compressPicture } from '../../../attachments/compress-picture';
import { deviceFiles } from '../../../attachments/device-files';
import type { PickedFile } from '../../../attachments/picked-file';
import type { UnsentFiles } from '../../../stores/unsent-files';

const CAPACITY = LIMITS.attachmentsPerMessage;

export interface TrayFile extends PickedFile {
  id: string;
  /** Null until the file has been compressed and checked. */
  size: number | null;
  /** Send was pressed: the file joins the queue as soon as it is ready. */
  isLeaving: boolean;
}

export type TrayProblem =
  | { kind: 'fileTooLarge' | 'fileUnreadable' | 'fileLost'; name: string }
  | { kind: 'tooManyFiles' | 'pickFailed' | 'notSaved' };

interface TrayState {
  files: readonly TrayFile[];
  problems: readonly TrayProblem[];
}

/** The files that wait above one conversation's reply box until Send is pressed. */
export class FileTray {
  readonly store = createStore<TrayState>(() => ({ files: [], problems: [] }));

  /** One file at a time: it keeps their order, and only one photo is decoded in memory. */
  private work = Promise.resolve();

  constructor(
    private readonly enqueue: (file: QueuedFile) => Promise<void>,
    unsent: UnsentFiles,
  ) {
    unsent.read().then((lost) => {
      for (const name of lost) this.report({ kind: 'fileLost', name });
    }, console.warn);
    this.store.subscribe(({ files, problems }) => {
      const lost = problems.flatMap((problem) => (problem.kind === 'fileLost' ? problem : []));
      unsent.write([...lost, ...files].map(({ name }) => name)).catch(console.warn);
    });
  }

  private get files(): readonly TrayFile[] {
    return this.store.getState().files;
  }

  add(picked: readonly PickedFile[]): void {
    const room = CAPACITY - this.files.length;
    const added = picked
      .slice(0, room)
      .map((file) => ({ ...file, id: randomUUID(), size: null, isLeaving: false }));
    this.store.setState({ files: [...this.files, ...added], problems: [] });
    if (picked.length > room) this.report({ kind: 'tooManyFiles' });
    for (const { id, name } of added) {
      this.schedule(
        () => this.prepare(id),
        () => this.refuse(id, { kind: 'fileUnreadable', name }),
      );
    }
  }

  remove(id: string): void {
    const file = this.find(id);
    this.store.setState({ files: this.files.filter((other) => other !== file) });
    if (file) deviceFiles.discard(file.uri);
  }

  send(): void {
    for (const { id } of this.files.filter((file) => !file.isLeaving)) {
      this.amend(id, { isLeaving: true });
      this.schedule(
        () => this.handOver(id),
        () => {
          this.amend(id, { isLeaving: false });
          this.report({ kind: 'notSaved' });
        },
      );
    }
  }

  report(problem: TrayProblem): void {
    this.store.setState(({ problems }) => ({ problems: [...problems, problem] }));
  }

  clearProblems(): void {
    if (this.store.getState().problems.length > 0) this.store.setState({ problems: [] });
  }

  private async prepare(id: string): Promise<void> {
    const picked = this.find(id);
    if (!picked) return;
    const { uri, name, mime, width, height } = await compressPicture(picked);
    const size = await deviceFiles.sizeOf(uri);
    if (uri !== picked.uri) deviceFiles.discard(picked.uri);
    this.amend(id, { uri, name, mime, width, height, size });
    if (!size) this.refuse(id, { kind: 'fileUnreadable', name: picked.name });
    if (size > LIMITS.attachmentBytes) this.refuse(id, { kind: 'fileTooLarge', name: picked.name });
  }

  private async handOver(id: string): Promise<void> {
    const file = this.find(id);
    if (!file?.size) return;
    const { uri, name, mime, size, width, height } = file;
    await deviceFiles.keep(id, uri);
    await this.enqueue({ id, name, mime, size, width, height });
    this.remove(id);
  }

  private refuse(id: string, problem: TrayProblem): void {
    if (this.find(id)) this.report(problem);
    this.remove(id);
  }

  private schedule(step: () => Promise<void>, onFailure: () => void): void {
    this.work = this.work.then(step).catch(onFailure);
  }

  private find(id: string): TrayFile | undefined {
    return this.files.find((file) => file.id === id);
  }

  private amend(id: string, changes: Partial<TrayFile>): void {
    const files = this.files.map((file) => (file.id === id ? { ...file, ...changes } : file));
    this.store.setState({ files });
  }
}
