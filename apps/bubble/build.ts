import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { bundle } from './bundle';

const [, , folder = 'dist'] = process.argv;
const { chat, loader } = await bundle();

await mkdir(folder, { recursive: true });
await writeFile(join(folder, basename(chat.path)), chat.contents);
// For a loader whose hashed file an upgrade has taken away.
await writeFile(join(folder, 'chat.js'), chat.contents);
await writeFile(join(folder, 'bubble.js'), loader.contents);
