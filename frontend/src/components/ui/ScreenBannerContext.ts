import { createContext, type ReactNode } from 'react';

/** A node that every Screen draws under its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);
