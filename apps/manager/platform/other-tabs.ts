/** Copies of the app that share its storage. A phone runs only one. */
export const otherTabs = {
  /** Runs the work while no other copy runs work of the same name. */
  exclude: (_name: string, work: () => Promise<void>): Promise<void> => work(),
  /** Reports each key that another copy writes or removes; null when it clears them all. */
  onStorageChange:
    (_listener: (key: string | null) => void): (() => void) =>
    () =>
      undefined,
};
