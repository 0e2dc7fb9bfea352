export const otherTabs = {
  async exclude(name: string, work: () => Promise<void>): Promise<void> {
    // A page served over plain http from another machine is given no locks.
    await (navigator.locks ? navigator.locks.request(name, work) : work());
  },
  onStorageChange(listener: (key: string | null) => void): () => void {
    const report = (event: StorageEvent) => listener(event.key);
    window.addEventListener('storage', report);
    return () => window.removeEventListener('storage', report);
  },
};
