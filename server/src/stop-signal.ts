/** The listeners stay, because one Ctrl+C can arrive twice: from the terminal, and forwarded by npm. */
export function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
