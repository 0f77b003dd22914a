import { fork, type ChildProcess } from 'node:child_process';
import { constants, setPriority } from 'node:os';

/**
 * Runs `<name>.worker.ts`, which lies beside the calling module, in a process of low priority:
 * whatever it computes, allocates or breaks, the chat goes on. It ends if it passes its heap.
 */
export function startWorker(name: string, callerUrl: string, heapMegabytes = 512): ChildProcess {
  // Tests run the source. In the build, the bundle and its workers share one folder.
  const isSource = callerUrl.endsWith('.ts');
  const worker = fork(new URL(`./${name}.worker.${isSource ? 'ts' : 'js'}`, callerUrl), {
    execArgv: [`--max-old-space-size=${heapMegabytes}`, ...(isSource ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
  });
  if (worker.pid) setPriority(worker.pid, constants.priority.PRIORITY_LOW);
  return worker;
}
