export function keepOfflineCopy(): void {
  // The phone app is installed whole.
}
