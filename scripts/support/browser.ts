import { chromium, type LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { findProgram, provideProgram, type Program } from './programs';
import { runQuietly, withProgress } from './run';

const CHROMIUM: Program = {
  commands: ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
  folders: ['/Applications/Google Chrome.app/Contents/MacOS'],
  debianPackage: 'chromium',
};

function findBrowser(): string | undefined {
  const downloaded = [chromium.executablePath()].find((path) => existsSync(path));
  return process.env.CHROMIUM_PATH ?? findProgram(CHROMIUM) ?? downloaded;
}

export async function provideBrowser(): Promise<void> {
  if (findBrowser()) return;
  try {
    await withProgress(
      'No browser in CHROMIUM_PATH or on the PATH. Downloading Chromium',
      () => runQuietly`playwright install chromium --no-shell`,
    );
  } catch {
    console.log('Chromium could not be downloaded.');
    await provideProgram(CHROMIUM);
  }
}

export function launchOptions(): LaunchOptions {
  return { executablePath: findBrowser(), args: ['--disable-gpu', '--disable-quic'] };
}
