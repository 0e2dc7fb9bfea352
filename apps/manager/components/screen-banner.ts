import { createContext, type ReactNode } from 'react';

/** What every screen shows under its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);
