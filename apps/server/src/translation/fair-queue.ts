export interface Task {
  siteId: string;
  conversationId: string;
  /** Must not reject. */
  run(): Promise<void>;
}

export interface QueueLimits {
  running: number;
  waitingPerSite: number;
  waitingPerConversation: number;
}

interface SiteQueue {
  size: number;
  byConversation: Map<string, Task[]>;
}

/** Takes a map's first entry and, if it is still wanted after `use`, moves it to the back. */
function rotate<Value>(map: Map<string, Value>, use: (value: Value) => boolean): void {
  const [first] = map;
  if (!first) return;
  map.delete(first[0]);
  if (use(first[1])) map.set(...first);
}

/** Sites take turns, and so do the conversations of a site: a flood waits for itself alone. */
export class FairQueue {
  private readonly bySite = new Map<string, SiteQueue>();
  private running = 0;

  constructor(private readonly limits: QueueLimits) {}

  /** False if the task's site or conversation has too much waiting already. */
  add(task: Task): boolean {
    const site: SiteQueue = this.bySite.get(task.siteId) ?? { size: 0, byConversation: new Map() };
    const tasks = site.byConversation.get(task.conversationId) ?? [];
    const { waitingPerSite, waitingPerConversation } = this.limits;
    if (site.size >= waitingPerSite || tasks.length >= waitingPerConversation) return false;
    site.size += 1;
    site.byConversation.set(task.conversationId, [...tasks, task]);
    this.bySite.set(task.siteId, site);
    this.startNext();
    return true;
  }

  private startNext(): void {
    if (this.running >= this.limits.running) return;
    rotate(this.bySite, (site) => {
      rotate(site.byConversation, (tasks) => {
        const task = tasks.shift();
        if (task) this.start(task);
        return tasks.length > 0;
      });
      site.size -= 1;
      return site.size > 0;
    });
  }

  private start(task: Task): void {
    this.running += 1;
    void task.run().finally(() => {
      this.running -= 1;
      this.startNext();
    });
  }
}
