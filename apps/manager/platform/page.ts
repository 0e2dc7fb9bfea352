/** Names the browser's tab after the screen in view. A phone has no tab to name. */
export const usePageTitle: (title: string) => void = () => undefined;
